import {View} from 'react-native';
import {Chip} from 'components/Chip';
import {Field} from 'components/Field';
import {NAME_INPUT, NUMBER_INPUT} from 'components/Input';
import {Message} from 'components/Message';
import {Section} from 'components/Section';
import {MATCH_LIMITS} from 'core/matches/match';
import {MAX_TITLE, REMINDER_LEADS} from 'core/schedule/event';
import type {EventForm} from 'core/schedule/eventForm';
import {isTooLateToRemind} from 'core/schedule/reminders';
import {useNow} from 'data/hooks';
import {DisciplineChips} from 'features/forms/DisciplineChips';
import {
  fieldProps,
  type FormControls,
} from 'features/forms/EntryForm/fieldProps';
import {Suggestions} from 'features/forms/Suggestions';
import {WhenField} from 'features/forms/WhenField';
import {t} from 'i18n';
import {layout} from 'theme/layout';
import {useSuggestions} from './useSuggestions';

const USUAL_WEEKS = '12';

export function EventFields({
  form,
  isNew,
}: {
  form: FormControls<EventForm>;
  isNew: boolean;
}) {
  const {values: event, problems, onChange} = form;
  const now = useNow();
  const suggested = useSuggestions(event);
  return (
    <>
      <Field
        {...NAME_INPUT}
        {...fieldProps(form, 'title')}
        limit={MAX_TITLE}
        label={t('schedule.opponent')}
      />
      <Suggestions
        texts={suggested.rivals}
        onChoose={title => onChange({title})}
      />
      <WhenField
        value={event.startsAt}
        problem={problems.startsAt}
        warning={event.startsAt > now ? null : t('schedule.inThePast')}
        onChange={startsAt => onChange({startsAt})}>
        {isNew && (
          <Chip
            isQuiet
            label={t('schedule.repeat')}
            icon="repeat"
            isSelected={event.weeks !== null}
            onPress={() =>
              onChange({weeks: event.weeks === null ? USUAL_WEEKS : null})
            }
          />
        )}
      </WhenField>
      {event.weeks !== null && (
        <Field
          {...NUMBER_INPUT}
          {...fieldProps(form, 'weeks')}
          label={t('schedule.weeks')}
        />
      )}
      <Field
        {...NAME_INPUT}
        {...fieldProps(form, 'venue')}
        limit={MATCH_LIMITS.venue}
        label={t('match.venue')}
        placeholder={t('form.venuePlaceholder')}
      />
      <Suggestions
        texts={suggested.venues}
        onChoose={venue => onChange({venue})}
      />
      <Section title={t('disciplines.one')}>
        <DisciplineChips
          chosen={event.discipline}
          onChoose={chosen =>
            onChange({discipline: chosen === event.discipline ? null : chosen})
          }
        />
      </Section>
      <Section title={t('schedule.reminder')}>
        <View style={layout.wrap}>
          {REMINDER_LEADS.map(reminderMinutes => (
            <Chip
              key={reminderMinutes}
              label={t(`schedule.lead${reminderMinutes}`)}
              isSelected={reminderMinutes === event.reminderMinutes}
              onPress={() => onChange({reminderMinutes})}
            />
          ))}
        </View>
        {isTooLateToRemind(event, now) && (
          <Message tone="warning" text={t('schedule.tooLate')} />
        )}
      </Section>
    </>
  );
}
