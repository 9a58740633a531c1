import isEmpty from 'lodash/isEmpty';
import {useMemo, useState, type ReactNode} from 'react';
import {Keyboard} from 'react-native';
import {Form, useForm} from 'react-final-form';
import {Dialog} from 'components/Dialog';
import type {Problems} from 'core/input/problems';
import {
  FormFrameContext,
  FormReaderContext,
  useFormChange,
  type FormFrame,
  type FormReader,
} from './formContext';
import {LeaveGuard, type LeaveEvents} from './LeaveGuard';

export interface SaveQuestion<Values = never> {
  title: string;
  message: string;
  confirmLabel: string;
  /** A way to put it right instead. */
  mend?: {label: string; onPress(): void};
  /** Another way to save, with these values changed. */
  variant?: {label: string; change: Partial<Values>};
}

export interface FormRootProps<Values> extends LeaveEvents<Values> {
  /** Read once: later values would erase what has been typed. */
  initial?: Values;
  /** Instead, values that live in the store. The form is empty until Save hands them over. */
  source?: Omit<FormReader<Values>, 'problems'> & {
    /** The values with which nothing would be lost, if there are any. */
    unchanged: Values | null;
  };
  check(values: Values): Problems;
  /** Something valid but unlikely, which the player confirms first. */
  saveQuestion?(values: Values): SaveQuestion<Values> | null;
  /** Resolves once the values are stored. */
  onSave(values: Values): Promise<void>;
}

const NO_UPDATES = {};

/** Holds a form's values. Its parts subscribe to those that they draw. */
export function FormRoot<Values extends object>({
  children,
  ...props
}: FormRootProps<Values> & {children: ReactNode}) {
  const [initial] = useState(props.initial);
  const [submitted, setSubmitted] = useState<Values | null>(null);
  const onSubmit = (values: Values) => {
    setSubmitted(values);
    return props.onSave(values);
  };
  return (
    <Form<Values>
      initialValues={initial}
      validate={values => (isEmpty(values) ? {} : props.check(values))}
      onSubmit={onSubmit}
      subscription={NO_UPDATES}
      render={() => (
        <Frame {...props}>
          {children}
          <LeaveGuard
            {...props}
            unchanged={submitted ?? initial ?? props.source?.unchanged ?? null}
          />
        </Frame>
      )}
    />
  );
}

function useReader<Values>({source, check}: FormRootProps<Values>) {
  const form = useForm<Values>();
  return useState<FormReader<Values>>(() =>
    source
      ? {...source, problems: () => check(source.read())}
      : {
          read: () => form.getState().values,
          problems: () => form.getState().errors ?? {},
          subscribe: onChange =>
            form.subscribe(onChange, {values: true, errors: true}),
        },
  )[0];
}

function Frame<Values extends object>(
  props: FormRootProps<Values> & {children: ReactNode},
) {
  const {source, saveQuestion, children} = props;
  const form = useForm<Values>();
  const reader = useReader(props);
  const onChange = useFormChange<Values>();
  const [faults, setFaults] = useState<Pick<FormFrame, 'refusals' | 'flagged'>>(
    {refusals: 0, flagged: []},
  );
  const [question, setQuestion] = useState<SaveQuestion<Values> | null>(null);

  const frame = useMemo(() => {
    const onFlag = (flagged: FormFrame['flagged']) =>
      setFaults({refusals: faults.refusals + 1, flagged});
    function onSave() {
      Keyboard.dismiss();
      if (source) {
        form.initialize(source.read());
      }
      const {hasValidationErrors, values} = form.getState();
      const asked = !hasValidationErrors && saveQuestion?.(values);
      if (hasValidationErrors) {
        onFlag('all');
      } else if (asked) {
        setQuestion(asked);
      } else {
        form.submit();
      }
    }
    return {...faults, onFlag, onSave};
  }, [faults, form, source, saveQuestion]);

  const closing = ({label, onPress}: NonNullable<SaveQuestion['mend']>) => ({
    label,
    onPress() {
      setQuestion(null);
      onPress();
    },
  });

  return (
    <FormFrameContext value={frame}>
      <FormReaderContext value={reader}>{children}</FormReaderContext>
      {question && (
        <Dialog
          title={question.title}
          message={question.message}
          actions={[
            ...(question.mend ? [question.mend] : []),
            {label: question.confirmLabel, onPress: form.submit},
            ...(question.variant ? [question.variant] : []).map(
              ({label, change}) => ({
                label,
                onPress() {
                  onChange(change);
                  form.submit();
                },
              }),
            ),
          ].map(closing)}
          onCancel={() => setQuestion(null)}
        />
      )}
    </FormFrameContext>
  );
}
