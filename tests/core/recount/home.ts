import omit from 'lodash/omit';
import moment from 'moment';
import {POOL, rackFiguresOf, rowsAccountForScore, sum} from './breaks';
import {
  biggestWin,
  framePointsOf,
  framesOf,
  groups,
  longest,
  MEASURES,
  ranked,
  runsOf,
  winsAndLosses,
} from './counting';

const lettersOf = matches => matches.map(match => match.result[0]).join('');

function wentToTheHill({
  discipline,
  inPoints,
  raceTo,
  handicap,
  myScore,
  oppScore,
  result,
}) {
  const {myTarget, oppTarget} = handicap ?? {
    myTarget: raceTo,
    oppTarget: raceTo,
  };
  const isOneShort =
    result === 'win' ? oppScore === oppTarget - 1 : myScore === myTarget - 1;
  return (
    discipline !== 'straight_pool' &&
    !inPoints &&
    Math.max(myTarget, oppTarget) > 1 &&
    isOneShort
  );
}

export function recountBreakdown(matches) {
  const listed = (some, keyOf) =>
    Object.entries(groups(some, keyOf, winsAndLosses));
  const byDate = format =>
    listed(matches, match => moment(match.playedAt).format(format)).sort(
      ([a], [b]) => b.localeCompare(a),
    );
  const lastMeeting = id =>
    matches.findLastIndex(match => match.opponentId === id);
  return {
    years: byDate('YYYY'),
    months: byDate('YYYY-MM'),
    venues: listed(
      matches.filter(match => match.venue),
      match => match.venue.toLowerCase(),
    )
      .sort(
        ([a, one], [b, other]) =>
          other.wins + other.losses - one.wins - one.losses || (a < b ? -1 : 1),
      )
      .slice(0, 5),
    rivals: listed(
      matches.filter(match => match.opponentId),
      match => match.opponentId,
    )
      .filter(([, {losses}]) => losses)
      .sort(
        ([a, one], [b, other]) =>
          other.losses - one.losses ||
          one.wins - other.wins ||
          lastMeeting(b) - lastMeeting(a),
      )
      .slice(0, 5),
  };
}

export function recountHome(matches) {
  const inRacks = matches.filter(
    match =>
      POOL.includes(match.discipline) && !match.inPoints && !match.forfeit,
  );
  const snooker = matches.filter(match => match.discipline === 'snooker');
  const letters = lettersOf(matches);
  const rivalled = matches.filter(match => match.opponentId !== null);
  const rivals = groups(rivalled, match => match.opponentId, winsAndLosses);
  return {
    byDiscipline: groups(matches, match => match.discipline, winsAndLosses),
    streak: /(w+|l+)$/.exec(letters)?.[0],
    longestWinStreak: longest(letters, 'w'),
    recentForm: [...letters].reverse().slice(0, 10).join(''),
    totalRacks: sum(
      matches,
      match =>
        POOL.includes(match.discipline) &&
        (match.inPoints
          ? rowsAccountForScore(match) && match.racks.length
          : match.myScore + match.oppScore),
    ),
    breakAndRuns: sum(matches, MEASURES.breakAndRuns),
    racksWon: sum(inRacks, match => match.myScore),
    racksLost: sum(inRacks, match => match.oppScore),
    totalFrames: sum(snooker, match => match.myScore + match.oppScore),
    framesWon: sum(snooker, match => !match.forfeit && match.myScore),
    framesLost: sum(snooker, match => !match.forfeit && match.oppScore),
    deciders: winsAndLosses(matches.filter(wentToTheHill)),
    soloEntries: sum(matches, match => match.isSolo),
    bestRun: runsOf(matches)[0]?.slice(0, 2),
    biggestWin: biggestWin(matches),
    rivals,
    mostPlayed: ranked(
      rivalled,
      ({opponentId: id}) => rivals[id].wins + rivals[id].losses,
    )[0]?.opponentId,
    weeks: groups(
      matches,
      match => moment(match.playedAt).format('GGGG-[W]WW'),
      winsAndLosses,
    ),
  };
}

export function recountRival(all, id) {
  const matches = all.filter(match => match.opponentId === id);
  return {
    home: omit(recountHome(matches), 'weeks'),
    hasRacks: matches.some(
      match => POOL.includes(match.discipline) && match.racks.length > 0,
    ),
    rackFigures: rackFiguresOf(matches),
    framePoints: framePointsOf(matches),
    theirBestBreak: Math.max(
      0,
      ...framesOf(matches).map(frame => frame.opponentRun),
    ),
    matches: matches.map(match => match.id).reverse(),
  };
}
