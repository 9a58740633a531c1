import type {Problem} from 'core/input/problems';
import {t} from '.';

export const describeProblem = (problem: Problem | undefined) =>
  problem && t(`problems.${problem.code}`, problem.values);

/** How to mend a score that does not fit its race. */
export function hintForProblem(problem: Problem | undefined) {
  switch (problem?.code) {
    case 'raceMismatch':
    case 'raceTie':
    case 'handicapMismatch':
    case 'pointsMismatch':
    case 'tie':
      return t(`problems.${problem.code}Hint`, problem.values);
    default:
      return undefined;
  }
}
