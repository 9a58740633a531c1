import type {Match} from 'core/matches/match';
import {longestOf, type Frame} from 'core/matches/rows';
import {
  bySide,
  leaderOf,
  otherSide,
  type BySide,
  type Side,
} from 'core/matches/sides';
import {memoByReference, remembering} from 'core/memo';
import {
  countIn,
  parsePoints,
  readPlay,
  type FrameField,
  type RowEntry,
  type Shot,
} from './rowEntry';

/** Where a frame stands after some of its shots. */
interface Tally {
  points: BySide | null;
  /** Typed points already hold the head start. */
  arePointsTyped: boolean;
  runs: number[];
  opponentRun: number;
  /** Each field as typed, until a later shot changes its value. */
  texts: Partial<Record<FrameField, string>>;
  shooter: Side;
  /** The break in progress. */
  run: number;
}

const parseRuns = (text: string) =>
  text
    .normalize('NFKC')
    .split(/[\s,;+]+/)
    .map(countIn)
    .filter(run => run !== 0);

function addPoints(tally: Tally, side: Side, amount: number) {
  const points = tally.points ?? {me: 0, opponent: 0};
  tally.points = {...points, [side]: points[side] + amount};
  delete tally.texts.points;
}

function startBreak(tally: Tally, side: Side) {
  tally.shooter = side;
  tally.run = 0;
}

function addToBreak(tally: Tally, amount: number) {
  const {runs, run, shooter} = tally;
  addPoints(tally, shooter, amount);
  tally.run += amount;
  if (shooter === 'me') {
    const place = runs.lastIndexOf(run);
    runs[place < 0 ? runs.length : place] = tally.run;
    delete tally.texts.runs;
  } else if (tally.run > tally.opponentRun) {
    tally.opponentRun = tally.run;
    delete tally.texts.opponentRun;
  }
}

function typeOver(tally: Tally, field: FrameField, text: string) {
  tally.texts[field] = text;
  if (field === 'points') {
    tally.points = parsePoints(text);
    tally.arePointsTyped = tally.points !== null;
  } else if (field === 'opponentRun') {
    tally.opponentRun = countIn(text);
  } else {
    tally.runs = parseRuns(text);
    // If the break in progress is no longer listed, it was the one corrected.
    if (
      tally.shooter === 'me' &&
      tally.run > 0 &&
      !tally.runs.includes(tally.run)
    ) {
      tally.run = tally.runs[tally.runs.length - 1] ?? 0;
    }
  }
}

function countShot(tally: Tally, shot: Shot) {
  if ('ball' in shot) {
    addToBreak(tally, shot.ball);
  } else if ('visit' in shot) {
    startBreak(tally, shot.visit);
  } else if ('foul' in shot) {
    startBreak(tally, otherSide(shot.by));
    addPoints(tally, tally.shooter, shot.foul);
  } else if ('wholeBreak' in shot) {
    startBreak(tally, shot.by);
    addToBreak(tally, shot.wholeBreak);
    startBreak(tally, otherSide(shot.by));
  } else if ('field' in shot) {
    typeOver(tally, shot.field, shot.text);
  }
}

export const tallyFrame = memoByReference((row: RowEntry) => {
  const tally: Tally = {
    points: null,
    arePointsTyped: false,
    runs: parseRuns(row.highRun),
    opponentRun: 0,
    texts: {runs: row.highRun},
    shooter: 'me',
    run: 0,
  };
  row.frame.forEach(shot => countShot(tally, shot));
  return tally;
});

/** A frame that was only typed in has been played; one scored at the table must be ended. */
const isOver = ({frame}: RowEntry) =>
  frame.some(shot => 'ends' in shot) || frame.every(shot => 'field' in shot);

function readFrame(
  row: RowEntry,
  headStart: NonNullable<Match['headStart']>,
): Frame {
  const play = readPlay(row);
  const {points: scored, arePointsTyped, runs, opponentRun} = tallyFrame(row);
  const points =
    scored && !arePointsTyped
      ? {...scored, [headStart.side]: scored[headStart.side] + headStart.points}
      : scored;
  return {
    kind: 'frame',
    ...play,
    highRun: longestOf(runs),
    winner: play.winner ?? (points && isOver(row) ? leaderOf(points) : null),
    points,
    runs,
    opponentRun,
  };
}

const READERS = bySide(side =>
  remembering((points: number) =>
    memoByReference((row: RowEntry) => readFrame(row, {side, points})),
  ),
);

/** A tap changes one frame, so the others are not read or checked again. */
export const frameReader = (headStart: Match['headStart']) =>
  READERS[headStart?.side ?? 'me'](headStart?.points || 0);
