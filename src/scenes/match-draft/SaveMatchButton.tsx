import type {MainButtonProps} from 'components/MainButton';
import {resultOf} from 'core/entry/readEntry';
import {scoreOf} from 'core/entry/score';
import {isSameDay} from 'core/time';
import {useNow} from 'data/hooks';
import {SaveButton} from 'features/forms/EntryForm/FormScreen';
import {t} from 'i18n';
import {formatShortDate} from 'i18n/dates';
import {joinParts, resultText} from 'i18n/describeMatch';
import {useEntry} from './useDraft';

/** Reads back the result, and the date when it is not today. */
export function SaveMatchButton(look: Pick<MainButtonProps, 'style' | 'face'>) {
  const now = useNow();
  const {result, score, playedAt} = useEntry(entry => ({
    result: resultOf(entry),
    score: resultOf(entry) && scoreOf(entry),
    playedAt: entry.playedAt,
  }));
  const label = joinParts(
    t('common.save'),
    result && score && resultText(result, score),
    !isSameDay(playedAt, now) && formatShortDate(playedAt, now),
  );
  return <SaveButton label={label} {...look} />;
}
