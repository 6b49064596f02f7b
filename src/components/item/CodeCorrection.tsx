import { useState } from 'react';
import { parseBarcode } from '../../domain/barcode';
import { closing, dismissSheet } from '../../hooks/overlays';
import { useItemEdit } from '../../hooks/useItemEdit';
import { t } from '../../i18n';
import type { Item } from '../../types/records';
import { Button, Field } from '../kit';
import { CODE_KEYBOARD } from '../scanner/CodeEntry';

interface Props {
  item: Item;
}

export function CodeCorrection({ item }: Props) {
  const set = useItemEdit(item.id);
  const [text, setText] = useState(item.code ?? '');
  const [tried, setTried] = useState<string>();
  const result = parseBarcode(text);

  function submit() {
    if (!result.ok) return setTried(text);
    dismissSheet();
    void set({ code: result.code, codeType: result.type });
  }

  return (
    <>
      <Field
        {...CODE_KEYBOARD}
        autoFocus
        selectTextOnFocus
        label={t('item.fields.code')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submit}
        error={!result.ok && tried === text ? t(`codeProblems.${result.reason}`) : null}
      />
      <Button kind="primary" label={t('item.lookUp')} onPress={submit} />
      {item.code && (
        <Button
          label={t('item.removeCode')}
          onPress={closing(() => set({ code: null, codeType: null }, t('item.codeRemoved')))}
        />
      )}
    </>
  );
}
