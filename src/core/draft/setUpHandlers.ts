import {formatOf, keptRaceUnit, levelledDiscipline} from 'core/entry/format';
import type {MatchEntry} from 'core/entry/matchEntry';
import type {OpponentChoice} from 'core/entry/opponentChoice';
import {hasPlay} from 'core/entry/score';
import {usualAllowances, usualTerms, type Memory} from 'core/entry/terms';
import {numberText} from 'core/input/text';
import type {Handlers, SetUpAction} from './actions';

const raceIn = (next: MatchEntry) => next.terms.races[keptRaceUnit(next)];

export function setRace(next: MatchEntry, raceTo: string) {
  Object.assign(raceIn(next), {raceTo, isHandicap: false});
  next.terms.isForfeit = false;
}

/** The targets are no longer those of the levels. The player's own level stays chosen. */
function dropLevels(next: MatchEntry, entry: MatchEntry) {
  next.terms.levels[`${levelledDiscipline(entry)}`] = {
    me: formatOf(entry).levels.me,
    opponent: null,
  };
}

function setOpponent(
  next: MatchEntry,
  opponent: OpponentChoice,
  entry: MatchEntry,
  memory: Memory,
) {
  next.opponent = opponent;
  if (opponent.kind === 'rival' && opponent.id === null) {
    next.typedName = opponent.name;
  }
  if (!hasPlay(entry)) {
    Object.assign(
      next.terms.allowances,
      usualAllowances(memory, entry.terms.usual.discipline, opponent),
    );
  }
}

function setText(
  next: MatchEntry,
  {kind, text}: {kind: 'venue' | 'notes' | 'innings'; text: string},
) {
  next[kind] = text;
}

export const SET_UP_HANDLERS: Handlers<SetUpAction> = {
  discipline(next, {discipline}, entry, memory) {
    next.discipline = discipline;
    if (!hasPlay(entry) && discipline !== entry.terms.usual.discipline) {
      next.terms.usual = usualTerms(memory, discipline);
      next.terms.allowances = usualAllowances(
        memory,
        discipline,
        entry.opponent,
      );
    }
  },
  opponent: (next, {opponent}, entry, memory) =>
    setOpponent(next, opponent, entry, memory),
  rivalName(next, {text}, entry, memory) {
    setOpponent(next, {kind: 'rival', id: null, name: text}, entry, memory);
  },
  venue: setText,
  notes: setText,
  innings: setText,
  playedAt(next, {instant}) {
    next.playedAt = instant;
  },
  league(next, {isOn}) {
    next.isLeague = isOn;
  },
  race: (next, {raceTo}) => setRace(next, numberText(raceTo)),
  typeRace: (next, {text}) => setRace(next, text),
  handicap(next, {isOn}) {
    raceIn(next).isHandicap = isOn;
    next.terms.isForfeit = false;
  },
  forfeit(next, {isOn}) {
    next.terms.isForfeit = isOn;
  },
  inPoints(next, {isOn}) {
    next.terms.inPoints = isOn;
  },
  /** Keeps the settings that the skill levels implied, as if the player had chosen them. */
  typeTarget(next, {field, text}, entry) {
    const {targets, isByLevel, inPoints, breakOrder} = formatOf(entry);
    Object.assign(raceIn(next), {
      isHandicap: true,
      targets: {...targets, [field]: text},
    });
    if (isByLevel) {
      dropLevels(next, entry);
      Object.assign(next.terms, {inPoints, breakOrder});
    }
  },
  level(next, {side, level}, entry) {
    const levels = {...formatOf(entry).levels, [side]: level};
    next.terms.levels[`${entry.discipline}`] = levels;
    if (levels.me !== null && levels.opponent !== null) {
      raceIn(next).isHandicap = null;
      Object.assign(next.terms, {inPoints: null, isForfeit: false});
    }
  },
  allowance(next, {allowance: {targets, inPoints, levels, headStart}}, entry) {
    next.terms.headStart = headStart ?? entry.terms.headStart;
    if (targets) {
      Object.assign(raceIn(next), {isHandicap: true, targets});
      dropLevels(next, entry);
      next.terms.inPoints = inPoints;
    }
    if (levels) {
      next.terms.levels[`${entry.discipline}`] = levels;
    }
  },
  headStart(next, {isOn}, entry) {
    next.terms.headStart = {...formatOf(entry).headStart, isOn};
  },
  headStartSide(next, {side}, entry) {
    next.terms.headStart = {...formatOf(entry).headStart, side};
  },
  typeHeadStart(next, {text}, entry) {
    next.terms.headStart = {...formatOf(entry).headStart, points: text};
  },
  firstBreaker(next, {side}) {
    next.firstBreaker = side;
  },
  breakOrder(next, {order}) {
    next.terms.breakOrder = order;
  },
  useSaved(next, {saved}) {
    // A copy, because the reducer trims the rows in place.
    Object.assign(next, saved, {rows: [...saved.rows]});
  },
};
