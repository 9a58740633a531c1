import {useMemo, useState, type ReactNode} from 'react';
import {Keyboard} from 'react-native';
import {Form, useForm} from 'react-final-form';
import {Dialog} from 'components/Dialog';
import type {Problems} from 'core/input/problems';
import {FormFrameContext, type FormFrame} from './formContext';
import {LeaveGuard, type LeaveEvents} from './LeaveGuard';

interface SaveQuestion {
  title: string;
  message: string;
  confirmLabel: string;
}

export interface FormRootProps<Values> extends LeaveEvents<Values> {
  /** Read once: later values would erase what has been typed. */
  initial: Values;
  check(values: Values): Problems;
  /** Something valid but unlikely, which the player confirms first. */
  saveQuestion?(values: Values): SaveQuestion | null;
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
      validate={props.check}
      onSubmit={onSubmit}
      subscription={NO_UPDATES}
      render={() => (
        <Frame saveQuestion={props.saveQuestion}>
          {children}
          <LeaveGuard
            {...props}
            unchanged={submitted ?? (props.isResumed ? null : initial)}
          />
        </Frame>
      )}
    />
  );
}

function Frame<Values>({
  saveQuestion,
  children,
}: Pick<FormRootProps<Values>, 'saveQuestion'> & {children: ReactNode}) {
  const form = useForm<Values>();
  const [faults, setFaults] = useState<Pick<FormFrame, 'refusals' | 'flagged'>>(
    {refusals: 0, flagged: []},
  );
  const [question, setQuestion] = useState<SaveQuestion | null>(null);

  const frame = useMemo(() => {
    const onFlag = (flagged: FormFrame['flagged']) =>
      setFaults({refusals: faults.refusals + 1, flagged});
    function onSave() {
      Keyboard.dismiss();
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
  }, [faults, form, saveQuestion]);

  const onConfirm = () => {
    setQuestion(null);
    form.submit();
  };
  return (
    <FormFrameContext value={frame}>
      {children}
      {question && (
        <Dialog
          title={question.title}
          message={question.message}
          actions={[{label: question.confirmLabel, onPress: onConfirm}]}
          onCancel={() => setQuestion(null)}
        />
      )}
    </FormFrameContext>
  );
}
