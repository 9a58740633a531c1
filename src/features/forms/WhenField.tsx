import type {ReactNode} from 'react';
import {View} from 'react-native';
import {DateTimeInput} from 'components/DateTimeInput';
import {Message} from 'components/Message';
import {Section} from 'components/Section';
import type {Problem} from 'core/input/problems';
import {t} from 'i18n';
import {describeProblem} from 'i18n/describeProblem';
import {layout} from 'theme/layout';

interface Props {
  value: number;
  problem: Problem | undefined;
  warning?: string | null;
  onChange(instant: number): void;
  /** Shortcuts beside the picker. */
  children?: ReactNode;
}

export function WhenField({
  value,
  problem,
  warning,
  onChange,
  children,
}: Props) {
  return (
    <Section title={t('common.when')}>
      <View style={layout.wrap}>
        <DateTimeInput
          label={t('common.dateAndTime')}
          value={value}
          isInvalid={Boolean(problem)}
          onChange={onChange}
        />
        {children}
      </View>
      <Message text={describeProblem(problem)} />
      <Message tone="warning" text={problem ? null : warning} />
    </Section>
  );
}
