import {useState} from 'react';
import {rivalsByRecency} from 'core/entry/habits';
import {knownVenues, suggestVenues} from 'core/entry/venues';
import {lastItems} from 'core/paging';
import {searchRivals} from 'core/rivals/search';
import type {EventEntry} from 'core/schedule/event';
import {opponentIn, rivalOf} from 'core/schedule/eventRival';
import {
  selectEvents,
  selectHabits,
  selectOpponents,
} from 'data/career/selectors';
import {useAppSelector} from 'data/hooks';

const RIVAL_SUGGESTIONS = 4;
const EVENTS_RECALLED = 100;

export function useSuggestions(event: EventEntry) {
  const habits = useAppSelector(selectHabits);
  const opponents = useAppSelector(selectOpponents);
  const events = useAppSelector(selectEvents);
  const [known] = useState(() => ({
    rivals: rivalsByRecency(opponents, habits),
    venues: knownVenues(habits, lastItems(events, EVENTS_RECALLED).reverse()),
  }));
  const named = rivalOf({...event, opponentId: null}, opponents);
  return {
    rivals: searchRivals(known.rivals, opponentIn(event.title))
      .filter(rival => rival !== named)
      .slice(0, RIVAL_SUGGESTIONS)
      .map(rival => rival.name),
    venues: suggestVenues(known.venues, event.venue),
  };
}
