import type {Problems} from 'core/input/problems';
import {describeProblem} from 'i18n/describeProblem';
import type {OnChange} from './formContext';

export interface FormControls<Values> {
  values: Values;
  problems: Problems;
  onChange: OnChange<Values>;
}

type TextName<Values> = {
  [Name in keyof Values]: string extends Values[Name] ? Name : never;
}[keyof Values] &
  string;

/** Binds a `Field` to one text value of a form. */
export const fieldProps = <Values>(
  {values, problems, onChange}: FormControls<Values>,
  name: TextName<Values>,
) => ({
  value: values[name] as string,
  error: describeProblem(problems[name]),
  onChangeText: (text: string) => onChange({[name]: text} as Partial<Values>),
});
