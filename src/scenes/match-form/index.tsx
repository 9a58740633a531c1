import type {MatchEntry} from 'core/entry/matchEntry';
import {checkEntry, resultOf, scoreOf} from 'core/entry/readEntry';
import {t} from 'i18n';
import {describeDraft} from 'i18n/describeDraft';
import {resultText} from 'i18n/describeMatch';
import type {SceneProps} from 'navigation';
import {EntryForm} from 'scenes/shared/EntryForm';
import {DetailsSection} from './DetailsSection';
import {DisciplineSection} from './DisciplineSection';
import {FormatSection} from './FormatSection';
import {OpponentSection} from './OpponentSection';
import {RaceSection} from './RaceSection';
import {RackSection} from './racks';
import {ScoreSection} from './ScoreSection';
import {UnsavedEdit} from './UnsavedEdit';
import {useMatchForm} from './useMatchForm';

function saveLabel(entry: MatchEntry) {
  const result = resultOf(entry);
  const score = scoreOf(entry);
  return result && score
    ? t('form.saveResult', {result: resultText(result, score)})
    : t('common.save');
}

export function MatchFormScene(props: SceneProps<'MatchForm'>) {
  const {habits, saved, onUseSaved, ...handling} = useMatchForm(props);
  const {isResumed} = handling;
  const discardQuestion = (entry: MatchEntry) => ({
    title: t(
      isResumed && !saved ? 'form.discardDraftTitle' : 'common.discardTitle',
    ),
    message: t(saved ? 'form.discardEdit' : 'form.discardNew', {
      match: describeDraft(entry),
    }),
  });
  return (
    <EntryForm
      // Going back to the saved match starts the form afresh.
      key={String(isResumed)}
      discardQuestion={discardQuestion}
      title={t(saved ? 'form.editTitle' : 'match.log')}
      check={checkEntry}
      saveLabel={saveLabel}
      keepLabel={t('form.keepDraft')}
      {...handling}>
      {form => (
        <>
          {isResumed && saved && (
            <UnsavedEdit saved={saved} onUseSaved={onUseSaved} />
          )}
          <DisciplineSection form={form} habits={habits} />
          <OpponentSection form={form} habits={habits} />
          <RaceSection form={form} habits={habits} />
          <ScoreSection form={form} habits={habits} />
          <RackSection form={form} />
          <DetailsSection form={form} habits={habits} />
          <FormatSection form={form} habits={habits} />
        </>
      )}
    </EntryForm>
  );
}
