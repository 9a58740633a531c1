import {View, type StyleProp, type ViewStyle} from 'react-native';
import {useForm} from 'react-final-form';
import {Chip} from 'components/Chip';
import type {MatchEntry} from 'core/entry/matchEntry';
import {resultOf, scoreOf} from 'core/entry/readEntry';
import {faultySetup, openScoreboard} from 'core/scoreboard';
import {isSameDay} from 'core/time';
import {useNow} from 'data/hooks';
import {t} from 'i18n';
import {formatShortDate} from 'i18n/dates';
import {joinParts, resultText} from 'i18n/describeMatch';
import {useFormFrame} from 'scenes/shared/EntryForm/formContext';
import {SaveButton} from 'scenes/shared/EntryForm/FormScreen';
import {styles} from './styles';
import {useEntry, useEntryChange} from './useEntry';

/** Reads back the result, and the date when it is not today. */
export function SaveMatchButton({style}: {style: StyleProp<ViewStyle>}) {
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
  return <SaveButton label={label} style={style} />;
}

export function Footer({isNew}: {isNew: boolean}) {
  const form = useForm<MatchEntry>();
  const onChange = useEntryChange();
  const {onFlag} = useFormFrame();
  const isForfeit = useEntry(entry => entry.format === 'forfeit');
  const onKeepScore = () => {
    const faulty = faultySetup(form.getState().values);
    return faulty.length > 0 ? onFlag(faulty) : onChange(openScoreboard);
  };
  return (
    <View style={styles.panels}>
      {isNew && !isForfeit && (
        <Chip
          label={t('board.open')}
          face="boardLabel"
          style={styles.keepScore}
          onPress={onKeepScore}
        />
      )}
      <SaveMatchButton style={styles.save} />
    </View>
  );
}
