import {rulesFor} from 'core/entry/format';
import {saveConcerns} from 'core/entry/saveConcerns';
import type {Match} from 'core/matches/match';
import type {OpenDraft} from 'data/drafts/openDraft';
import type {SaveQuestion} from 'features/forms/EntryForm/FormRoot';
import {futureDateQuestion} from 'features/forms/futureDateQuestion';
import {t} from 'i18n';
import {describeWarning} from 'i18n/describeRacks';

const MOST_LISTED = 6;

/** Save asks once, about everything that needs asking. */
export function questionBeforeSave(
  {read, act}: OpenDraft,
  saved: Match | undefined,
  now: number,
): SaveQuestion | null {
  const {entry} = read();
  const concerns = saveConcerns(entry, saved);
  const date =
    entry.playedAt === saved?.playedAt
      ? null
      : futureDateQuestion(entry.playedAt, now);
  if (concerns.length === 0) {
    return date;
  }
  const count = concerns.length - MOST_LISTED;
  const lines = concerns
    .slice(0, MOST_LISTED)
    .map(concern => `${describeWarning(concern, rulesFor(entry))}.`);
  return {
    title: t('form.checkTitle'),
    message: [
      ...lines,
      count > 0 && t('backup.andMore', {count}),
      date?.message,
    ]
      .filter(Boolean)
      .join('\n'),
    confirmLabel: t('form.saveAnyway'),
    mend: concerns.some(({code}) => code === 'looksLikePoints')
      ? {
          label: t('snooker.makeOneFrame'),
          onPress: () => act({kind: 'makeOneFrame'}),
        }
      : undefined,
  };
}
