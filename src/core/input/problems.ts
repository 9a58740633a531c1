export type ProblemCode =
  | 'required'
  | 'notNumber'
  | 'notWhole'
  | 'negative'
  | 'negativePoints'
  | 'tooSmall'
  | 'tooLarge'
  | 'tooLong'
  | 'dateOutOfRange'
  | 'endsBeforeStart'
  | 'nameRequired'
  | 'nameTaken'
  | 'disciplineRequired'
  | 'opponentRequired'
  | 'scoreRequired'
  | 'winnerRequired'
  | 'tie'
  | 'raceTie'
  | 'raceMismatch'
  | 'handicapMismatch'
  | 'pointsMismatch'
  | 'notInPoints'
  | 'resultMismatch'
  | 'conflictingFormats'
  | 'soloWithRival'
  | 'tooManyRacks'
  | 'tooManyBreaks'
  | 'notPoints'
  | 'notBreaks'
  | 'conflictingFinish'
  | 'unknownLevel'
  | 'safetiesExceedAttempts'
  | 'belowBestScore';

/** What is wrong with a value; `values` fill the gaps in its message. */
export interface Problem {
  code: ProblemCode;
  values?: Record<string, number | string>;
}

/** Problems by field name; empty when the input is valid. */
export type Problems = Partial<Record<string, Problem>>;

export function collectProblems(
  checks: Record<string, Problem | null | undefined | false>,
): Problems {
  const problems: Problems = {};
  for (const field in checks) {
    const problem = checks[field];
    if (problem) {
      problems[field] = problem;
    }
  }
  return problems;
}
