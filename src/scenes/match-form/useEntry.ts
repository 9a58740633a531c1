import {createContext, use, useState} from 'react';
import {chosenRival} from 'core/career';
import type {Change} from 'core/entry/changes';
import {createChooser} from 'core/entry/chooser';
import {habitsTally} from 'core/entry/habits';
import type {MatchEntry} from 'core/entry/matchEntry';
import type {Problems} from 'core/input/problems';
import {cleanLine} from 'core/input/text';
import {selectOpponents} from 'data/career/selectors';
import {useAppSelector} from 'data/hooks';
import {t} from 'i18n';
import {rivalLabel} from 'i18n/describeMatch';
import {useFormChange, useFormPick} from 'scenes/shared/EntryForm/formContext';

/** A section gets only what it picks, and redraws only for that. */
export const useEntry = <Picked>(
  pick: (entry: MatchEntry, problems: Problems) => Picked,
) => useFormPick(pick);

export const useEntryChange = () => useFormChange<MatchEntry>();

/** For a section's one group of choices that change other fields too. */
export function useEntryChoice() {
  const onChange = useEntryChange();
  const [choose] = useState(createChooser);
  return (choice: Change) => onChange(choose('section', choice));
}

/** As they were when the form opened, so that chips keep their places. */
export const HabitsContext = createContext(habitsTally.start());

export const useHabits = () => use(HabitsContext);

/** Who the form's opponent is: a typed name may turn out to be a known rival. */
export function useOpponent() {
  const choice = useEntry(entry => entry.opponent);
  const rival = useAppSelector(state =>
    chosenRival(selectOpponents(state), choice),
  );
  const name =
    choice?.kind === 'rival'
      ? rivalLabel(rival?.name ?? cleanLine(choice.name))
      : choice &&
        t(choice.kind === 'solo' ? 'match.ghost' : 'match.unknownOpponent');
  return {choice, rival, name: name ?? ''};
}
