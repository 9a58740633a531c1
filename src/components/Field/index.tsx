import {Input, type InputProps} from 'components/Input';
import {Message} from 'components/Message';
import {Section} from 'components/Section';

interface Props extends InputProps {
  error?: string;
}

/** An input with its label above and its error beneath. */
export function Field({error, ...input}: Props) {
  return (
    <Section title={input.label}>
      <Input isInvalid={Boolean(error)} {...input} />
      <Message text={error} />
    </Section>
  );
}
