import {memo} from 'react';
import {View} from 'react-native';
import {Chip} from 'components/Chip';
import {Field} from 'components/Field';
import {Input, NAME_INPUT} from 'components/Input';
import {Message} from 'components/Message';
import {Section} from 'components/Section';
import {suggestVenues} from 'core/entry/habits';
import {MATCH_LIMITS} from 'core/matches/match';
import {isInFuture} from 'core/matches/warnings';
import {addDays, isSameDay, onDayOf} from 'core/time';
import {useNow} from 'data/hooks';
import {t} from 'i18n';
import {describeProblem} from 'i18n/describeProblem';
import {fieldProps} from 'scenes/shared/EntryForm/fieldProps';
import {WhenField} from 'scenes/shared/WhenField';
import {layout} from 'theme/layout';
import {unlessChanged, type SectionProps} from './sectionProps';
import {styles} from './styles';

export const DetailsSection = memo(
  ({form, habits}: SectionProps) => {
    const {values, problems, onChange} = form;
    const {playedAt, isLeague} = values;
    const now = useNow();
    const yesterday = addDays(now, -1);
    const isYesterday = isSameDay(playedAt, yesterday);
    const suggestions = suggestVenues(habits, values.venue);
    const onYesterday = () =>
      onChange({playedAt: onDayOf(playedAt, isYesterday ? now : yesterday)});

    return (
      <>
        <WhenField
          value={playedAt}
          problem={problems.playedAt}
          warning={isInFuture(playedAt, now) ? t('form.futureDate') : null}
          onChange={instant => onChange({playedAt: instant})}>
          <Chip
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
              onChangeText={venue => onChange({venue})}
              style={styles.venue}
            />
            <Chip
              label={t('match.league')}
              icon={isLeague ? 'checkbox-marked' : 'checkbox-blank-outline'}
              isSelected={isLeague}
              onPress={() => onChange({isLeague: !isLeague})}
            />
          </View>
          <Message text={describeProblem(problems.venue)} />
          {suggestions.length > 0 && (
            <View style={layout.wrap}>
              {suggestions.map(venue => (
                <Chip
                  key={venue}
                  label={venue}
                  icon="map-marker-outline"
                  color="muted"
                  onPress={() => onChange({venue})}
                />
              ))}
            </View>
          )}
        </Section>
        <Field
          {...fieldProps(form, 'notes')}
          limit={MATCH_LIMITS.notes}
          multiline
          label={t('match.notes')}
          placeholder={t('form.notesPlaceholder')}
        />
      </>
    );
  },
  unlessChanged('playedAt', 'venue', 'isLeague', 'notes'),
);
