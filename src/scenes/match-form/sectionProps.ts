import type {Habits} from 'core/entry/habits';
import type {MatchEntry} from 'core/entry/matchEntry';
import type {FormControls} from 'scenes/shared/EntryForm/useEntryForm';

export interface SectionProps {
  form: FormControls<MatchEntry>;
  habits: Habits;
}

/** The values that say what it takes to win. */
export const RACE_VALUES = [
  'discipline',
  'opponent',
  'format',
  'raceTo',
  'myTarget',
  'oppTarget',
] as const;

/** Redraws a section only for its own values, so a rack tap redraws none. */
export const unlessChanged =
  (...names: (keyof MatchEntry)[]) =>
  ({form: before}: SectionProps, {form: after}: SectionProps) =>
    before.failedSaves === after.failedSaves &&
    names.every(name => before.values[name] === after.values[name]);
