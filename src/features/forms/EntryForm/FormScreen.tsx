import type {ReactNode} from 'react';
import {useFormState} from 'react-final-form';
import {MainButton, type MainButtonProps} from 'components/MainButton';
import {Screen} from 'components/Screen';
import {ScrollArea} from 'components/ScrollArea';
import {useAppNavigation} from 'navigation';
import {useFormFrame} from './formContext';

/** Waits for the write. */
export function SaveButton(props: MainButtonProps) {
  const {onSave} = useFormFrame();
  const {submitting} = useFormState({subscription: {submitting: true}});
  return <MainButton {...props} isBusy={submitting} onPress={onSave} />;
}

interface Props {
  title: string;
  actions?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** Scrolls the first error into view. */
export function FormScreen({children, ...screen}: Props) {
  const navigation = useAppNavigation();
  const {refusals} = useFormFrame();
  return (
    <Screen isForm onBack={navigation.goBack} {...screen}>
      <ScrollArea failedSaves={refusals}>{children}</ScrollArea>
    </Screen>
  );
}
