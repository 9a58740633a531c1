import {StyleSheet} from 'react-native';
import {Card} from 'components/Card';
import {Chip} from 'components/Chip';
import {Icon} from 'components/Icon';
import {Message} from 'components/Message';
import {Row} from 'components/Row';
import {isUpcoming, type LeagueEvent} from 'core/schedule/event';
import {isTooLateToRemind} from 'core/schedule/reminders';
import {useNow} from 'data/hooks';
import {t} from 'i18n';
import {eventDetails} from 'i18n/describeMatch';

interface Props {
  event: LeagueEvent;
  onEdit(event: LeagueEvent): void;
  onResult(event: LeagueEvent): void;
}

export function EventCard({event, onEdit, onResult}: Props) {
  const now = useNow();
  const isLogged = event.loggedMatchId !== null;
  const lead = t(`schedule.lead${event.reminderMinutes}`);
  return (
    <Card>
      <Row
        title={event.title}
        subtitle={eventDetails(event)}
        trailing={<Icon name="pencil-outline" color="muted" />}
        style={styles.row}
        onPress={() => onEdit(event)}
      />
      {isUpcoming(event, now) ? (
        <Message
          tone="info"
          text={
            isTooLateToRemind(event, now)
              ? t('schedule.tooLate')
              : t('schedule.reminderAt', {lead})
          }
        />
      ) : (
        <Chip
          label={t(isLogged ? 'schedule.viewResult' : 'schedule.logResult')}
          color={isLogged ? 'text' : 'gold'}
          onPress={() => onResult(event)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {padding: 0, paddingVertical: 0, borderWidth: 0},
});
