import {useMemo} from 'react';
import type {MatchEntry} from 'core/entry/matchEntry';
import {checkEntry} from 'core/entry/readEntry';
import {FormRoot} from 'features/forms/EntryForm/FormRoot';
import {FormScreen} from 'features/forms/EntryForm/FormScreen';
import {t} from 'i18n';
import type {SceneProps} from 'navigation';
import {OpenDraftContext, useDraft} from 'scenes/match-draft/useDraft';
import {Scoreboard} from 'scenes/scoreboard';
import {DetailsSection} from './DetailsSection';
import {DisciplineSection} from './DisciplineSection';
import {Footer, StartButton} from './Footer';
import {OpponentSection} from './OpponentSection';
import {RaceSection} from './RaceSection';
import {RackSection} from './racks';
import {ScoreSection} from './ScoreSection';
import {UndoButton} from './UndoButton';
import {UnsavedEdit} from './UnsavedEdit';
import {useMatchForm} from './useMatchForm';

const UNDO = <UndoButton />;

interface ViewsProps {
  isNew: boolean;
  /** The saved match, for an edit that reopened on its draft. */
  saved: MatchEntry | undefined;
}

/** The set-up, the form and the scoreboard are views of one draft. */
function Views({isNew, saved}: ViewsProps) {
  const view = useDraft(draft => draft.view);
  const isSetUp = view === 'setUp';
  const footer = useMemo(
    () => (isSetUp ? <StartButton /> : <Footer isNew={isNew} />),
    [isNew, isSetUp],
  );
  return view === 'scoreboard' ? (
    <Scoreboard />
  ) : (
    <FormScreen
      title={t(isSetUp ? 'board.open' : isNew ? 'match.log' : 'form.editTitle')}
      actions={UNDO}
      footer={footer}>
      {saved && <UnsavedEdit saved={saved} />}
      <DisciplineSection />
      <OpponentSection />
      <RaceSection offersForfeit={!isSetUp} />
      {!isSetUp && <ScoreSection />}
      {!isSetUp && <RackSection />}
      <DetailsSection />
    </FormScreen>
  );
}

export function MatchFormScene(props: SceneProps<'MatchForm'>) {
  const {draft, saved, isResumed, ...handling} = useMatchForm(props);
  return (
    <OpenDraftContext value={draft}>
      <FormRoot
        check={checkEntry}
        keepLabel={t('form.keepDraft')}
        {...handling}>
        <Views isNew={!saved} saved={isResumed ? saved : undefined} />
      </FormRoot>
    </OpenDraftContext>
  );
}
