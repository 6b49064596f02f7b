import { useState } from 'react';
import { squeeze } from '../../domain/text';
import { dismissSheet, showSheet } from '../../hooks/overlays';
import { useFormProblem } from '../../hooks/useFormProblem';
import { t } from '../../i18n';
import { LIMITS } from '../../types/limits';
import { Button } from './Button';
import { TextField } from './TextField';

interface Props {
  label: string;
  initial?: string | null;
  limit?: number;
  action?: string;
  mayBeEmpty?: boolean;
  onSubmit(text: string): unknown;
}

function TextPrompt({
  label,
  initial,
  limit = LIMITS.label,
  action = t('common.save'),
  mayBeEmpty,
  onSubmit,
}: Props) {
  const [text, setText] = useState(initial ?? '');
  const whyNot = useFormProblem() || (!mayBeEmpty && !text.trim() && t('common.required', { label }));
  function submit() {
    if (whyNot) return;
    dismissSheet();
    onSubmit(squeeze(text));
  }
  return (
    <>
      <TextField
        autoFocus
        label={label}
        limit={limit}
        value={text}
        onChange={setText}
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <Button kind="primary" label={action} whyNot={whyNot} onPress={submit} />
    </>
  );
}

export function showTextPrompt(title: string, props: Props): void {
  showSheet(title, <TextPrompt {...props} />);
}
