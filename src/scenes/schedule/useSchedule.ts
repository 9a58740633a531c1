import {useMemo, useState} from 'react';
import {resultEntry, splitEvents, type LeagueEvent} from 'core/schedule/event';
import {selectEvents, selectOpponents} from 'data/career/selectors';
import {useAppSelector, useNow} from 'data/hooks';
import {useAppNavigation} from 'navigation';

export type ScheduleRow = LeagueEvent | 'nothingAhead' | 'pastHeading';

export function useSchedule() {
  const navigation = useAppNavigation();
  const events = useAppSelector(selectEvents);
  const opponents = useAppSelector(selectOpponents);
  const now = useNow();
  const [showsPast, setShowsPast] = useState(false);
  const {upcoming, past} = useMemo(
    () => splitEvents(events, now),
    [events, now],
  );

  const rows: ScheduleRow[] =
    upcoming.length > 0 ? [...upcoming] : ['nothingAhead'];
  if (past.length > 0) {
    rows.push('pastHeading');
  }
  return {
    rows: showsPast ? rows.concat(past) : rows,
    hasEvents: events.length > 0,
    pastCount: past.length,
    showsPast,
    onTogglePast: () => setShowsPast(!showsPast),
    onAdd: () => navigation.navigate('EventForm', {}),
    onEdit: ({id}: LeagueEvent) => navigation.navigate('EventForm', {id}),
    onResult(event: LeagueEvent) {
      if (event.loggedMatchId === null) {
        navigation.navigate('MatchForm', {
          prefilled: resultEntry(event, opponents),
        });
      } else {
        navigation.navigate('MatchDetail', {id: event.loggedMatchId});
      }
    },
  };
}
