import {useState} from 'react';
import {Message} from 'components/Message';
import {disciplinesByRecency} from 'core/entry/habits';
import {DisciplineChips} from 'features/forms/DisciplineChips';
import {describeProblem} from 'i18n/describeProblem';
import {useEntry, useOpenDraft} from 'scenes/match-draft/useDraft';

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
  return (
    <>
      <DisciplineChips
        line={line}
        chosen={discipline}
        onChoose={chosen => act({kind: 'discipline', discipline: chosen})}
      />
      <Message text={describeProblem(problem)} />
    </>
  );
}
