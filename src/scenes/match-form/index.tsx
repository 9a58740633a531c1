import {useDeferredValue, useMemo, type ReactNode} from 'react';
import {checkEntry} from 'core/entry/readEntry';
import {t} from 'i18n';
import type {SceneProps} from 'navigation';
import {FormRoot} from 'scenes/shared/EntryForm/FormRoot';
import {FormScreen} from 'scenes/shared/EntryForm/FormScreen';
import {DetailsSection} from './DetailsSection';
import {DisciplineSection} from './DisciplineSection';
import {Footer} from './Footer';
import {OpponentSection} from './OpponentSection';
import {RaceSection} from './RaceSection';
import {RackSection} from './racks';
import {Scoreboard} from './scoreboard';
import {ScoreSection} from './ScoreSection';
import {UnsavedEdit} from './UnsavedEdit';
import {HabitsContext, useEntry} from './useEntry';
import {useMatchForm} from './useMatchForm';

const FIRST_CHOICES = (
  <>
    <DisciplineSection />
    <OpponentSection />
  </>
);

interface ViewsProps {
  isNew: boolean;
  notice: ReactNode;
}

/** The form and the scoreboard are two views of one draft. */
function Views({isNew, notice}: ViewsProps) {
  // The screen starts to slide in with its first choices, and the rest joins on the way.
  const hasOpened = useDeferredValue(true, false);
  const footer = useMemo(() => <Footer isNew={isNew} />, [isNew]);
  return useEntry(entry => entry.view) === 'scoreboard' ? (
    <Scoreboard />
  ) : (
    <FormScreen
      title={t(isNew ? 'match.log' : 'form.editTitle')}
      footer={footer}>
      {notice}
      {FIRST_CHOICES}
      {hasOpened && (
        <>
          <RaceSection />
          <ScoreSection />
          <RackSection />
          <DetailsSection />
        </>
      )}
    </FormScreen>
  );
}

export function MatchFormScene(props: SceneProps<'MatchForm'>) {
  const {habits, saved, onUseSaved, ...handling} = useMatchForm(props);
  const {isResumed} = handling;
  return (
    <HabitsContext value={habits}>
      <FormRoot
        // Going back to the saved match starts the form afresh.
        key={String(isResumed)}
        check={checkEntry}
        keepLabel={t('form.keepDraft')}
        {...handling}>
        <Views
          isNew={!saved}
          notice={
            isResumed &&
            saved && <UnsavedEdit saved={saved} onUseSaved={onUseSaved} />
          }
        />
      </FormRoot>
    </HabitsContext>
  );
}
