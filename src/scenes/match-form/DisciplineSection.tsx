import {useDeferredValue, useState} from 'react';
import {Message} from 'components/Message';
import {disciplinesByRecency} from 'core/entry/habits';
import {describeProblem} from 'i18n/describeProblem';
import {useEntry, useOpenDraft} from 'scenes/match-draft/useDraft';
import {DisciplineChips} from 'scenes/shared/DisciplineChips';

const CHIPS_IN_VIEW = 4;

export function DisciplineSection() {
  const {act, memory} = useOpenDraft();
  const {discipline, problem} = useEntry((entry, problems) => ({
    discipline: entry.discipline,
    problem: problems.discipline,
  }));
  const [line] = useState(() =>
    memory.habits.last
      ? disciplinesByRecency(memory.habits, discipline)
      : undefined,
  );
  const drawn = useDeferredValue(line, line?.slice(0, CHIPS_IN_VIEW));
  return (
    <>
      <DisciplineChips
        line={drawn}
        chosen={discipline}
        onChoose={chosen => act({kind: 'discipline', discipline: chosen})}
      />
      <Message text={describeProblem(problem)} />
    </>
  );
}
