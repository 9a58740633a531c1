import {Icon} from 'components/Icon';
import {Row} from 'components/Row';
import {nextEvent} from 'core/schedule/event';
import {rivalOf} from 'core/schedule/eventRival';
import {selectEvents, selectOpponents} from 'data/career/selectors';
import {selectHeadToHead} from 'data/figures/selectors';
import {useAppSelector, useNow} from 'data/hooks';
import {t} from 'i18n';
import {eventDetails, joinParts, recordText} from 'i18n/describeMatch';
import {useAppNavigation} from 'navigation';

/** With the head-to-head and scouting notes, when the event names a rival. */
export function NextMatch() {
  const navigation = useAppNavigation();
  const event = nextEvent(useAppSelector(selectEvents), useNow());
  const opponents = useAppSelector(selectOpponents);
  const rival = event && rivalOf(event, opponents);
  const record = useAppSelector(
    state => rival && recordText(selectHeadToHead(state, rival.id)),
  );
  if (!event) {
    return null;
  }
  const title = t('schedule.next', {title: rival?.name ?? event.title});
  const subtitle = eventDetails(event);
  return (
    <Row
      title={title}
      value={record}
      subtitle={subtitle}
      note={rival?.notes}
      label={joinParts(title, record, subtitle, rival?.notes)}
      trailing={<Icon name="chevron-right" color="muted" />}
      onPress={() =>
        rival
          ? navigation.navigate('RivalDetail', {id: rival.id})
          : navigation.navigate('EventForm', {id: event.id})
      }
    />
  );
}
