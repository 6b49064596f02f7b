import { useState } from 'react';
import { parseNumbering, skuAt, type Numbering } from '../../domain/numbering';
import { closing } from '../../hooks/overlays';
import { t } from '../../i18n';
import { LIMITS } from '../../types/limits';
import { Button, Field, Row, Text, TextField } from '../kit';

interface Props {
  batch: Numbering;
  /** How many existing items are to be numbered. Without it, the form is for items yet to be made. */
  count?: number;
  onApply(numbering: Numbering): unknown;
  onStop?(): unknown;
}

export function NumberingForm({ batch, count, onApply, onStop }: Props) {
  const [prefix, setPrefix] = useState(batch.skuPrefix ?? '');
  const [next, setNext] = useState(skuAt({ ...batch, skuPrefix: null }, 0) ?? '1');
  const numbering = parseNumbering(prefix, next);
  const problem = numbering ? null : t('batch.badNumber');
  return (
    <>
      <Row top>
        <TextField
          grow
          label={t('batch.prefix')}
          limit={LIMITS.skuPrefix}
          autoCapitalize="characters"
          autoCorrect={false}
          value={prefix}
          onChange={setPrefix}
        />
        <Field
          grow
          label={t('batch.next')}
          inputMode="numeric"
          selectTextOnFocus
          value={next}
          error={problem}
          onChangeText={setNext}
        />
      </Row>
      {numbering && (
        <Text kind="small">
          {t(count ? 'bulk.numberPreview' : 'batch.numberPreview', {
            first: skuAt(numbering, 0),
            last: skuAt(numbering, (count ?? 2) - 1),
          })}
        </Text>
      )}
      <Button
        submits
        kind="primary"
        label={t('common.apply')}
        whyNot={problem}
        onPress={closing(() => onApply(numbering!))}
      />
      {onStop && <Button label={t('batch.stopNumbering')} onPress={closing(onStop)} />}
    </>
  );
}
