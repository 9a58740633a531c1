import {useState} from 'react';
import {Message} from 'components/Message';
import {chooseDiscipline} from 'core/entry/formatChanges';
import {disciplinesByRecency} from 'core/entry/habits';
import {describeProblem} from 'i18n/describeProblem';
import {DisciplineChips} from 'scenes/shared/DisciplineChips';
import {useEntry, useEntryChoice, useHabits} from './useEntry';

export function DisciplineSection() {
  const habits = useHabits();
  const onChange = useEntryChoice();
  const {discipline, problem} = useEntry((entry, problems) => ({
    discipline: entry.discipline,
    problem: problems.discipline,
  }));
  const [line] = useState(() =>
    habits.last ? disciplinesByRecency(habits, discipline) : undefined,
  );
  return (
    <>
      <DisciplineChips
        line={line}
        chosen={discipline}
        onChoose={chosen => onChange(chooseDiscipline(chosen, habits))}
      />
      <Message text={describeProblem(problem)} />
    </>
  );
}
