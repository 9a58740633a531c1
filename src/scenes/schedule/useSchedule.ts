import {useMemo, useState} from 'react';
import {splitEvents, type LeagueEvent} from 'core/schedule/event';
import {selectEvents} from 'data/career/selectors';
import {useAppSelector, useNow} from 'data/hooks';
import {useAppNavigation} from 'navigation';

export type ScheduleRow =
  LeagueEvent | 'nothingAhead' | 'pastHeading' | 'upcomingHeading';

export function useSchedule() {
  const navigation = useAppNavigation();
  const events = useAppSelector(selectEvents);
  const now = useNow();
  const [showsPast, setShowsPast] = useState(false);
  const {upcoming, past, awaitingResult} = useMemo(
    () => splitEvents(events, now),
    [events, now],
  );

  // Closed, the past shows only what awaits its result.
  const behind: ScheduleRow[] =
    past.length > 0
      ? [
          'pastHeading',
          ...(showsPast ? past : awaitingResult),
          'upcomingHeading',
        ]
      : [];
  return {
    rows: behind.concat(upcoming.length > 0 ? upcoming : ['nothingAhead']),
    hasEvents: events.length > 0,
    pastCount: past.length,
    showsPast,
    onTogglePast: () => setShowsPast(!showsPast),
    onAdd: () => navigation.navigate('EventForm', {}),
  };
}
