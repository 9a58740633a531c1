import {StyleSheet} from 'react-native';
import {Card} from 'components/Card';
import {Chip} from 'components/Chip';
import {Icon} from 'components/Icon';
import {Message} from 'components/Message';
import {Row} from 'components/Row';
import {
  isTonight,
  isUpcoming,
  matchOf,
  type LeagueEvent,
} from 'core/schedule/event';
import {rivalOf} from 'core/schedule/eventRival';
import {reminderStateOf} from 'core/schedule/reminders';
import {selectOpponents} from 'data/career/selectors';
import {useAppSelector, useNow} from 'data/hooks';
import {t} from 'i18n';
import {eventDetails} from 'i18n/describeMatch';
import {useAppNavigation} from 'navigation';

function BeforeMatch({event}: {event: LeagueEvent}) {
  const navigation = useAppNavigation();
  const rival = rivalOf(event, useAppSelector(selectOpponents));
  const state = useAppSelector(
    ({device: {now, reminderAccess, reminderFault}}) =>
      reminderStateOf(
        event,
        now,
        reminderAccess.notifications === 'allowed',
        reminderFault !== null,
      ),
  );
  return (
    <>
      <Message
        tone="info"
        text={t(`schedule.${state}`, {
          lead: t(`schedule.lead${event.reminderMinutes}`),
        })}
      />
      {rival && (
        <Chip
          label={t('match.viewRival', {name: rival.name})}
          icon="sword-cross"
          onPress={() => navigation.navigate('RivalDetail', {id: rival.id})}
        />
      )}
    </>
  );
}

function AfterMatch({event}: {event: LeagueEvent}) {
  const navigation = useAppNavigation();
  const opponents = useAppSelector(selectOpponents);
  const id = event.loggedMatchId;
  return id === null ? (
    <Chip
      label={t('schedule.logResult')}
      color="gold"
      onPress={() =>
        navigation.navigate('MatchForm', {
          prefilled: {...matchOf(event, opponents), playedAt: event.startsAt},
        })
      }
    />
  ) : (
    <Chip
      label={t('schedule.viewResult')}
      onPress={() => navigation.navigate('MatchDetail', {id})}
    />
  );
}

export function EventCard({event}: {event: LeagueEvent}) {
  const navigation = useAppNavigation();
  const now = useNow();
  const opponents = useAppSelector(selectOpponents);
  return (
    <Card>
      <Row
        title={event.title}
        subtitle={eventDetails(event)}
        trailing={<Icon name="pencil-outline" color="muted" />}
        style={styles.row}
        onPress={() => navigation.navigate('EventForm', {id: event.id})}
      />
      {isUpcoming(event, now) ? (
        <BeforeMatch event={event} />
      ) : (
        <AfterMatch event={event} />
      )}
      {event.loggedMatchId === null && isTonight(event, now) && (
        <Chip
          label={t('board.open')}
          color="gold"
          onPress={() =>
            navigation.navigate('MatchForm', {
              prefilled: {...matchOf(event, opponents), view: 'setUp'},
            })
          }
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {padding: 0, paddingVertical: 0, borderWidth: 0},
});
