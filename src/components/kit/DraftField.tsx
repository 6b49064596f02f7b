import { useState } from 'react';
import { useFieldProblem } from '../../hooks/useFormProblem';
import { Field, type FieldProps } from './Field';

export interface ValueFieldProps<T> extends Omit<FieldProps, 'value' | 'onChange'> {
  value: T;
  onChange(value: T): unknown;
}

interface Props<T> extends ValueFieldProps<T> {
  format(value: T): string;
  /** Without a value, the one from before the typing began comes back, so "1,299" never leaves 1.29 behind. */
  parse(text: string): { value?: T; problem?: string };
}

/** Hands on each value as it is typed, and keeps text that is not yet a value on screen with the reason. */
export function DraftField<T>({ value, onChange, format, parse, error, ...field }: Props<T>) {
  const [typed, setTyped] = useState<{ text: string; value: T; before: T; problem?: string }>();
  const draft = typed?.value === value ? typed : undefined;
  useFieldProblem(draft?.problem && `${field.label}: ${draft.problem}`);

  function type(text: string) {
    const before = draft ? draft.before : value;
    const next = { text, before, value: before, ...parse(text) };
    setTyped(next);
    if (next.value !== value) onChange(next.value);
  }

  return (
    <Field
      {...field}
      value={draft?.text ?? format(value)}
      error={draft?.problem ?? error}
      onChangeText={type}
      onBlur={() => draft?.problem || setTyped(undefined)}
    />
  );
}
