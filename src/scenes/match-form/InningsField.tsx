import {Field} from 'components/Field';
import {NUMBER_INPUT} from 'components/Input';
import {t} from 'i18n';
import {describeProblem} from 'i18n/describeProblem';
import {useEntry, useEntryChange} from './useEntry';

export function InningsField() {
  const onChange = useEntryChange();
  const {value, problem} = useEntry((entry, problems) => ({
    value: entry.innings,
    problem: problems.innings,
  }));
  return (
    <Field
      {...NUMBER_INPUT}
      label={t('racks.inningSection')}
      placeholder={t('form.inningsPlaceholder')}
      value={value}
      error={describeProblem(problem)}
      onChangeText={innings => onChange({innings})}
    />
  );
}
