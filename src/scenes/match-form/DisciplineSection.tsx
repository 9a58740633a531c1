import {useDeferredValue, useState} from 'react';
import {Message} from 'components/Message';
import {chooseDiscipline} from 'core/entry/formatChanges';
import {disciplinesByRecency} from 'core/entry/habits';
import {describeProblem} from 'i18n/describeProblem';
import {DisciplineChips} from 'scenes/shared/DisciplineChips';
import {useEntry, useEntryChoice, useHabits} from './useEntry';

const CHIPS_IN_VIEW = 4;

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
  const drawn = useDeferredValue(line, line?.slice(0, CHIPS_IN_VIEW));
  return (
    <>
      <DisciplineChips
        line={drawn}
        chosen={discipline}
        onChoose={chosen => onChange(chooseDiscipline(chosen, habits))}
      />
      <Message text={describeProblem(problem)} />
    </>
  );
}
