import { omit } from 'es-toolkit';
import { createContext, use, useEffect, useId } from 'react';
import { createStore, useStore } from 'zustand';

export const createForm = () => createStore<Record<string, string>>(() => ({}));

/** The fields of one screen or sheet that hold text which cannot be stored. */
export const FormContext = createContext(createForm());

export function useFormProblem(): string | undefined {
  return useStore(use(FormContext), (problems) => Object.values(problems)[0]);
}

export function useFieldProblem(problem: string | undefined): void {
  const form = use(FormContext);
  const id = useId();
  useEffect(() => {
    if (!problem) return;
    form.setState({ [id]: problem });
    return () => form.setState((problems) => omit(problems, [id]), true);
  }, [form, id, problem]);
}
