import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {dequal} from 'dequal';
import {useCallback, useEffect, useEffectEvent, useState} from 'react';
import {Keyboard} from 'react-native';
import {useForm} from 'react-final-form';
import type {Problems} from 'core/input/problems';
import {useAppNavigation} from 'navigation';

export type OnChange<Values> = (
  change: Partial<Values> | ((values: Values) => Partial<Values>),
) => void;

export interface FormControls<Values> {
  values: Values;
  /** Empty until a save has failed; from then on they follow the typing. */
  problems: Problems;
  failedSaves: number;
  onChange: OnChange<Values>;
}

export interface FormEvents<Values> {
  /** The form began with unsaved values, as a resumed draft does. */
  isResumed?: boolean;
  onChanged?(values: Values, hasChanges: boolean): void;
  onDiscard?(values: Values): void;
  /** Runs once the values on screen are stored. By default it goes back. */
  onSaved?(): void;
}

export interface FormStatus<Values> {
  initial: Values;
  values: Values;
  errors: Problems;
  /** The values last handed to the store, and whether their write is done. */
  saving: {values: Values; isStored: boolean} | null;
}

const NO_PROBLEMS: Problems = {};

export function useEntryForm<Values extends object>(
  {initial, values, errors, saving}: FormStatus<Values>,
  {isResumed = false, onChanged, onDiscard, onSaved}: FormEvents<Values>,
) {
  const form = useForm<Values>();
  const navigation = useAppNavigation();
  const [failedSaves, setFailedSaves] = useState(0);
  const [blockedExit, setBlockedExit] = useState<NavigationAction | null>(null);

  const hasChanges = saving
    ? !dequal(values, saving.values)
    : isResumed || !dequal(values, initial);
  usePreventRemove(hasChanges, ({data}) => setBlockedExit(data.action));

  const reportChange = useEffectEvent(() => onChanged?.(values, hasChanges));
  useEffect(() => reportChange(), [values]);

  const finish = useEffectEvent(() => {
    // What was typed during a slow write is still unsaved, so the form stays.
    if (!hasChanges) {
      (onSaved ?? navigation.goBack)();
    }
  });
  useEffect(() => {
    if (saving?.isStored) {
      finish();
    }
  }, [saving]);

  const onChange: OnChange<Values> = useCallback(
    change => {
      const current = form.getState().values;
      const patch = typeof change === 'function' ? change(current) : change;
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

  const leave = () => {
    setBlockedExit(null);
    if (blockedExit) {
      navigation.dispatch(blockedExit);
    }
  };

  return {
    controls: {
      values,
      problems: failedSaves > 0 ? errors : NO_PROBLEMS,
      failedSaves,
      onChange,
    } satisfies FormControls<Values>,
    isAskingToLeave: blockedExit !== null,
    onSubmit() {
      Keyboard.dismiss();
      if (form.getState().hasValidationErrors) {
        setFailedSaves(failedSaves + 1);
      }
      form.submit();
    },
    onCancel: navigation.goBack,
    onStay: () => setBlockedExit(null),
    onLeave: leave,
    onDiscardAndLeave() {
      onDiscard?.(values);
      leave();
    },
  };
}
