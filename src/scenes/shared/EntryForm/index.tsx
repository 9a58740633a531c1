import {useState, type ReactNode} from 'react';
import {Form} from 'react-final-form';
import {Dialog} from 'components/Dialog';
import {MainButton} from 'components/MainButton';
import {Screen} from 'components/Screen';
import {ScrollArea} from 'components/ScrollArea';
import type {Problems} from 'core/input/problems';
import {t} from 'i18n';
import {
  useEntryForm,
  type FormControls,
  type FormEvents,
  type FormStatus,
} from './useEntryForm';

interface Props<Values> extends FormEvents<Values> {
  title: string;
  /** Read once: later values would erase what has been typed. */
  initial: Values;
  check(values: Values): Problems;
  /** Resolves once the values are stored. */
  onSave(values: Values): Promise<void>;
  saveLabel?(values: Values): string;
  /** Offers a way out that keeps the changes as a draft. */
  keepLabel?: string;
  /** Says what leaving would discard. */
  discardQuestion?(values: Values): {title: string; message: string};
  actions?: ReactNode;
  children(controls: FormControls<Values>): ReactNode;
}

/**
 * Every form's frame: a pinned Save that waits for the write, errors scrolled
 * into view, and a question on each way out.
 */
export function EntryForm<Values extends object>(props: Props<Values>) {
  const [initial] = useState(props.initial);
  const [saving, setSaving] = useState<FormStatus<Values>['saving']>(null);
  const onSubmit = async (values: Values) => {
    setSaving({values, isStored: false});
    await props.onSave(values);
    setSaving({values, isStored: true});
  };
  return (
    <Form<Values>
      initialValues={initial}
      validate={props.check}
      onSubmit={onSubmit}
      subscription={{values: true, errors: true}}
      render={({values, errors = {}}) => (
        <FormScreen
          {...props}
          status={{initial, values: values ?? initial, errors, saving}}
        />
      )}
    />
  );
}

function FormScreen<Values extends object>({
  status,
  ...props
}: Props<Values> & {status: FormStatus<Values>}) {
  const form = useEntryForm(status, props);
  const {keepLabel} = props;
  return (
    <Screen
      isForm
      title={props.title}
      onBack={form.onCancel}
      actions={props.actions}
      footer={
        <MainButton
          label={props.saveLabel?.(status.values) ?? t('common.save')}
          isBusy={status.saving?.isStored === false}
          onPress={form.onSubmit}
        />
      }>
      <ScrollArea failedSaves={form.controls.failedSaves}>
        {props.children(form.controls)}
      </ScrollArea>
      {form.isAskingToLeave && (
        <Dialog
          title={t('common.discardTitle')}
          message={t('common.discardMessage')}
          {...props.discardQuestion?.(status.values)}
          actions={[
            {
              label: t('common.discard'),
              isDestructive: true,
              onPress: form.onDiscardAndLeave,
            },
            ...(keepLabel ? [{label: keepLabel, onPress: form.onLeave}] : []),
          ]}
          cancelLabel={t('common.keepEditing')}
          onCancel={form.onStay}
        />
      )}
    </Screen>
  );
}
