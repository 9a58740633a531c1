import type {ProblemCode} from 'core/input/problems';

const RACE_MISMATCH = "Scores don't match the race";

const messages: Record<ProblemCode, string> = {
  required: 'Fill this in',
  notNumber: 'Enter a number with at most two decimals, such as 72.5',
  notWhole: 'Enter a whole number',
  negative: "This can't be negative",
  negativePoints:
    "A score can't be negative. Enter 0 and keep the real figure in the notes",
  tooSmall: 'Enter %{min} or more',
  tooLarge: "This can't be more than %{max}",
  tooLong: 'Use at most %{max} characters',
  dateOutOfRange: 'Choose a date from %{first} to %{last}',
  endsBeforeStart: "The last day can't be before the first",
  nameRequired: 'Enter a name',
  nameTaken: 'You already have a rival named %{name}',
  disciplineRequired: 'Choose a discipline',
  opponentRequired: 'Choose a rival, add a new one, or choose Solo',
  scoreRequired: 'Enter both scores',
  winnerRequired: 'Choose who won',
  tie: "Ties aren't allowed",
  raceTie: RACE_MISMATCH,
  raceMismatch: RACE_MISMATCH,
  handicapMismatch: RACE_MISMATCH,
  pointsMismatch: RACE_MISMATCH,
  notInPoints: 'Only 8-ball, 9-ball and 10-ball can be switched to points',
  resultMismatch: "The result doesn't match the scores and the race",
  conflictingFormats: 'A match has only one of a race, a handicap or a forfeit',
  soloWithRival: "A solo entry can't have a rival",
  tooManyRacks: 'A match holds at most %{max} racks',
  tooManyBreaks: 'A frame holds at most %{max} breaks',
  notPoints:
    'Enter both players’ points as whole numbers, yours first, such as 67–43',
  notBreaks: 'Enter breaks as whole numbers, such as 34, 22',
  conflictingFinish:
    "A break-and-run of yours can't have another finish or winner",
  unknownLevel:
    'APA skill levels run from 2 to 7 in 8-ball, and from 1 to 9 in 9-ball',
  safetiesExceedAttempts:
    "Successful safeties can't be more than the %{attempted} attempted",
  belowBestScore:
    'You have logged %{best}, which is more than a limit of %{max} allows',
};

export const problems = {
  ...messages,
  tieHint: 'For a walkover, choose Forfeit',
  raceTieHint: "Ties aren't allowed. One of you needs exactly %{raceTo}",
  raceMismatchHint: 'One of you needs exactly %{myTarget}, and the other fewer',
  pointsMismatchHint:
    'Either you have at least %{myTarget} or they have at least %{oppTarget}, and the other falls short',
  handicapMismatchHint:
    'Either you have exactly %{myTarget} or they have exactly %{oppTarget}, and the other falls short',
};
