import {useDeferredValue, type ReactNode} from 'react';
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

/** The form and the scoreboard are two views of one draft. */
function Views({form}: {form: ReactNode}) {
  return useEntry(entry => entry.view) === 'scoreboard' ? <Scoreboard /> : form;
}

export function MatchFormScene(props: SceneProps<'MatchForm'>) {
  const {habits, saved, onUseSaved, ...handling} = useMatchForm(props);
  const {isResumed} = handling;
  // The screen starts to slide in with its first choices, and the rest joins on the way.
  const hasOpened = useDeferredValue(true, false);
  const form = (
    <FormScreen
      title={t(saved ? 'form.editTitle' : 'match.log')}
      footer={<Footer isNew={!saved} />}>
      {isResumed && saved && (
        <UnsavedEdit saved={saved} onUseSaved={onUseSaved} />
      )}
      <DisciplineSection />
      <OpponentSection />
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
  return (
    <HabitsContext value={habits}>
      <FormRoot
        // Going back to the saved match starts the form afresh.
        key={String(isResumed)}
        check={checkEntry}
        keepLabel={t('form.keepDraft')}
        {...handling}>
        <Views form={form} />
      </FormRoot>
    </HabitsContext>
  );
}
