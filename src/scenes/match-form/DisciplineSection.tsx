import {memo} from 'react';
import {Message} from 'components/Message';
import {chooseDiscipline} from 'core/entry/changes';
import {describeProblem} from 'i18n/describeProblem';
import {DisciplineChips} from 'scenes/shared/DisciplineChips';
import {unlessChanged, type SectionProps} from './sectionProps';

export const DisciplineSection = memo(
  ({form, habits}: SectionProps) => (
    <>
      <DisciplineChips
        chosen={form.values.discipline}
        onChoose={chosen => form.onChange(chooseDiscipline(chosen, habits))}
      />
      <Message text={describeProblem(form.problems.discipline)} />
    </>
  ),
  unlessChanged('discipline'),
);
