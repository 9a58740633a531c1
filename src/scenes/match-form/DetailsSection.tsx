import {useState} from 'react';
import {View} from 'react-native';
import {Chip} from 'components/Chip';
import {Field} from 'components/Field';
import {Input, NAME_INPUT} from 'components/Input';
import {Message} from 'components/Message';
import {Section} from 'components/Section';
import {knownVenues, suggestVenues} from 'core/entry/venues';
import {MATCH_LIMITS} from 'core/matches/match';
import {addDays, isInFuture, isSameDay, onDayOf} from 'core/time';
import {useNow} from 'data/hooks';
import {Suggestions} from 'features/forms/Suggestions';
import {WhenField} from 'features/forms/WhenField';
import {t} from 'i18n';
import {describeProblem} from 'i18n/describeProblem';
import {useEntry, useOpenDraft} from 'scenes/match-draft/useDraft';
import {layout} from 'theme/layout';
import {styles} from './styles';

export function DetailsSection() {
  const {act, memory} = useOpenDraft();
  const {values, problems} = useEntry(
    ({playedAt, venue, isLeague, notes}, all) => ({
      values: {playedAt, venue, isLeague, notes},
      problems: {playedAt: all.playedAt, venue: all.venue, notes: all.notes},
    }),
  );
  const {playedAt, isLeague} = values;
  const [beforeYesterday, setBeforeYesterday] = useState<number | null>(null);
  const now = useNow();
  const yesterday = addDays(now, -1);
  const isYesterday = isSameDay(playedAt, yesterday);
  const [venues] = useState(() => knownVenues(memory.habits));
  // A second tap gives back the date that the first replaced.
  const onYesterday = () => {
    setBeforeYesterday(isYesterday ? null : playedAt);
    act({
      kind: 'playedAt',
      instant: onDayOf(
        playedAt,
        isYesterday ? (beforeYesterday ?? now) : yesterday,
      ),
    });
  };

  return (
    <>
      <WhenField
        value={playedAt}
        problem={problems.playedAt}
        warning={isInFuture(playedAt, now) ? t('form.futureDate') : null}
        onChange={instant => act({kind: 'playedAt', instant})}>
        <Chip
          isQuiet
          label={t('form.yesterday')}
          isSelected={isYesterday}
          onPress={onYesterday}
        />
      </WhenField>
      <Section title={t('match.venue')}>
        <View style={layout.wrap}>
          <Input
            {...NAME_INPUT}
            limit={MATCH_LIMITS.venue}
            label={t('match.venue')}
            placeholder={t('form.venuePlaceholder')}
            value={values.venue}
            isInvalid={Boolean(problems.venue)}
            onChangeText={text => act({kind: 'venue', text})}
            style={styles.venue}
          />
          <Chip
            isQuiet
            label={t('match.league')}
            isSelected={isLeague}
            onPress={() => act({kind: 'league', isOn: !isLeague})}
          />
        </View>
        <Message text={describeProblem(problems.venue)} />
        <Suggestions
          texts={suggestVenues(venues, values.venue)}
          onChoose={text => act({kind: 'venue', text})}
        />
      </Section>
      <Field
        value={values.notes}
        error={describeProblem(problems.notes)}
        onChangeText={text => act({kind: 'notes', text})}
        limit={MATCH_LIMITS.notes}
        multiline
        label={t('match.notes')}
        placeholder={t('form.notesPlaceholder')}
      />
    </>
  );
}
