import type {MatchEntry} from 'core/entry/matchEntry';
import type {OpponentChoice} from 'core/entry/opponentChoice';
import type {Counter, RowField} from 'core/entry/rowEntry';
import type {Memory, Terms} from 'core/entry/terms';
import type {Discipline} from 'core/matches/disciplines';
import type {Impossibility} from 'core/matches/impossible';
import type {BreakOrder, Result, Score, Targets} from 'core/matches/match';
import type {BreakShot, Finish, Turn, TurnEnd} from 'core/matches/rows';
import type {Side} from 'core/matches/sides';
import type {Oddity, Warning} from 'core/matches/warnings';

/** An action with a `text` is a keystroke. */
export type SetUpAction =
  | {kind: 'discipline'; discipline: Discipline}
  | {kind: 'opponent'; opponent: OpponentChoice}
  | {kind: 'rivalName' | 'venue' | 'notes' | 'innings'; text: string}
  | {kind: 'playedAt'; instant: number}
  | {
      kind: 'league' | 'handicap' | 'forfeit' | 'inPoints' | 'headStart';
      isOn: boolean;
    }
  | {kind: 'race'; raceTo: number | null}
  | {kind: 'typeRace' | 'typeHeadStart'; text: string}
  | {kind: 'typeTarget'; field: keyof Targets; text: string}
  | {kind: 'level'; side: Side; level: number}
  | {kind: 'allowance'; allowance: Terms['allowances'][string]}
  | {kind: 'headStartSide'; side: Side}
  | {kind: 'firstBreaker'; side: Side | null}
  | {kind: 'breakOrder'; order: BreakOrder}
  | {kind: 'useSaved'; saved: MatchEntry};

export type ScoreAction =
  | {kind: 'finalScore'; score: Score}
  | {kind: 'typeScore'; field: keyof Score; text: string}
  | {kind: 'stepScore'; field: keyof Score; step: 1 | -1}
  | {kind: 'result'; result: Result}
  | {kind: 'makeOneFrame'};

/** Without an `index`, it is about the row being played. */
export type RowAction =
  | {kind: 'typeInRow'; index: number; field: RowField; text: string}
  | {kind: 'count'; index?: number; counter: Counter; step: 1 | -1}
  | {kind: 'run'; index?: number; amount: number}
  | {kind: 'addPoints'; index?: number; side: Side; amount: number}
  | {kind: 'breakShot'; index?: number; shot: BreakShot | null}
  | {kind: 'winner'; index: number; side: Side | null}
  | {kind: 'finish'; index: number; side: Side; finish: Finish | null}
  | {kind: 'giveRow'; side: Side; finish?: Finish; usualShot?: BreakShot}
  | {kind: 'removeRow'; index: number}
  | {kind: 'addRow' | 'fitRows'}
  | {kind: 'nothingToRecord'; isOn: boolean};

export type FrameAction =
  | {kind: 'visit'; side: Side}
  | {kind: 'ball' | 'reds' | 'ownBreak'; amount: number}
  | {kind: 'foulPoints' | 'wholeBreak'; side: Side; amount: number}
  | {kind: 'endFrame'};

export type InningAction =
  | {kind: 'ballsLeft' | 'ballsOnTable'; amount: number}
  | {kind: 'endTurn'; end: TurnEnd}
  | {kind: 'handBack'}
  /** `place` is among the opponent's turns in the row; null is the player's own. */
  | {kind: 'mendTurn'; index: number; place: number | null; turn: Turn};

/** Everything that the form, the scoreboard and its sheet can do to a draft. */
export type Action =
  SetUpAction | ScoreAction | RowAction | FrameAction | InningAction;

/** Why an action changed nothing. */
export type Refusal =
  | Impossibility
  | Oddity
  | Warning<
      | 'matchOver'
      | 'rowLimit'
      | 'countLimit'
      | 'scoreOffRace'
      | 'noPointsYet'
      | 'levelFrame'
      | 'fewerPointsInRack'
      | 'breakerUnknown'
    >;

/** Each changes `next` in place, and reads from `entry`, which stays as it was. */
export type Handlers<Own extends Action> = {
  [Kind in Own['kind']]: (
    next: MatchEntry,
    action: Own & {kind: Kind},
    entry: MatchEntry,
    memory: Memory,
  ) => Refusal | void;
};
