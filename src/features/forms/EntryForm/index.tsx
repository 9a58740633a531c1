import type {ReactNode} from 'react';
import {t} from 'i18n';
import type {FormControls} from './fieldProps';
import {useFormChange, useFormPick} from './formContext';
import {FormRoot, type FormRootProps} from './FormRoot';
import {FormScreen, SaveButton} from './FormScreen';

type Draw<Values> = (controls: FormControls<Values>) => ReactNode;

interface Props<Values> extends FormRootProps<Values> {
  initial: Values;
  title: string;
  saveLabel?: string;
  actions?: ReactNode;
  children: Draw<Values>;
}

function Fields<Values extends object>({draw}: {draw: Draw<Values>}) {
  const state = useFormPick((values: Values, problems) => ({values, problems}));
  return draw({...state, onChange: useFormChange<Values>()});
}

/** A short form, drawn whole at each change. */
export function EntryForm<Values extends object>({
  title,
  saveLabel = t('common.save'),
  actions,
  children,
  ...root
}: Props<Values>) {
  return (
    <FormRoot {...root}>
      <FormScreen
        title={title}
        actions={actions}
        footer={<SaveButton label={saveLabel} />}>
        <Fields draw={children} />
      </FormScreen>
    </FormRoot>
  );
}
