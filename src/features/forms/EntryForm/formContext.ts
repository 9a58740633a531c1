import {createContext, use, useCallback} from 'react';
import {useForm} from 'react-final-form';
import type {Problems} from 'core/input/problems';
import {usePicked} from '../usePicked';

export type OnChange<Values> = (
  change: Partial<Values> | ((values: Values) => Partial<Values>),
) => void;

export interface FormFrame {
  /** Rises each time that faults stop the player. */
  refusals: number;
  /** The fields whose problems show; from then on they follow the typing. */
  flagged: readonly string[] | 'all';
  onFlag(fields: readonly string[]): void;
  onSave(): void;
}

export const FormFrameContext = createContext<FormFrame>({
  refusals: 0,
  flagged: [],
  onFlag: () => {},
  onSave: () => {},
});

export const useFormFrame = () => use(FormFrameContext);

/** Where a form's values are read, with their problems. */
export interface FormReader<Values> {
  read(): Values;
  problems(): Problems;
  subscribe(onChange: () => void): () => void;
}

export const FormReaderContext = createContext<FormReader<unknown> | null>(
  null,
);

/** Only the problems of flagged fields are passed on. */
export function useFormPick<Values, Picked>(
  pick: (values: Values, problems: Problems) => Picked,
) {
  const {read, problems, subscribe} = use(
    FormReaderContext,
  ) as FormReader<Values>;
  const {flagged} = useFormFrame();
  return usePicked(subscribe, () =>
    pick(
      read(),
      flagged === 'all'
        ? problems()
        : Object.fromEntries(flagged.map(field => [field, problems()[field]])),
    ),
  );
}

export function useFormChange<Values extends object>(): OnChange<Values> {
  const form = useForm<Values>();
  return useCallback(
    change => {
      const patch =
        typeof change === 'function' ? change(form.getState().values) : change;
      // Unpaused, the form would validate after each field of the patch.
      form.pauseValidation();
      form.batch(() => {
        for (const name of Object.keys(patch) as (keyof Values)[]) {
          form.change(name, patch[name]);
        }
        form.resumeValidation();
      });
    },
    [form],
  );
}
