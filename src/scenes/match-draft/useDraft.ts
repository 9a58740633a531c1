import {createContext, use} from 'react';
import type {Draft} from 'core/draft';
import type {MatchEntry} from 'core/entry/matchEntry';
import {chosenRival} from 'core/entry/opponentChoice';
import type {Problems} from 'core/input/problems';
import {cleanLine} from 'core/input/text';
import {selectOpponents} from 'data/career/selectors';
import type {OpenDraft} from 'data/drafts/openDraft';
import {useAppSelector} from 'data/hooks';
import {useFormPick} from 'features/forms/EntryForm/formContext';
import {usePicked} from 'features/forms/usePicked';
import {t} from 'i18n';
import {rivalLabel} from 'i18n/describeMatch';

export const OpenDraftContext = createContext<OpenDraft | null>(null);

/** One object for the screen's life, so that no part redraws for it. */
export const useOpenDraft = () => use(OpenDraftContext)!;

export function useDraft<Picked>(pick: (draft: Draft) => Picked) {
  const {subscribe, read} = useOpenDraft();
  return usePicked(subscribe, () => pick(read()));
}

/** A part gets only what it picks, and redraws only for that. */
export const useEntry = <Picked>(
  pick: (entry: MatchEntry, problems: Problems) => Picked,
) => useFormPick(pick);

/** Who the opponent is: a typed name may turn out to be a known rival. */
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
