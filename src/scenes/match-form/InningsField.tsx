import {Field} from 'components/Field';
import {NUMBER_INPUT} from 'components/Input';
import {inningsInRows} from 'core/entry/readEntry';
import {t} from 'i18n';
import {describeProblem} from 'i18n/describeProblem';
import {useEntry, useOpenDraft} from 'scenes/match-draft/useDraft';

export function InningsField() {
  const {act} = useOpenDraft();
  const {value, counted, problem} = useEntry((entry, problems) => ({
    value: entry.innings,
    counted: inningsInRows(entry),
    problem: problems.innings,
  }));
  return (
    <Field
      {...NUMBER_INPUT}
      label={t('racks.inningSection')}
      placeholder={counted?.toString() ?? t('form.inningsPlaceholder')}
      value={value}
      error={describeProblem(problem)}
      onChangeText={text => act({kind: 'innings', text})}
    />
  );
}
