import {dequal} from 'dequal';
import pick from 'lodash/pick';
import type {Change} from './changes';
import type {MatchEntry} from './matchEntry';

/**
 * A choice can change other fields too. Of several in a row from one group only
 * the last counts, so a slip that is put right at once loses nothing.
 */
export function createChooser() {
  let last:
    | {group: string; replaced: Partial<MatchEntry>; left: MatchEntry}
    | undefined;
  return (group: string, choice: Change): Change =>
    entry => {
      const replaced =
        last?.group === group && dequal(entry, last.left) ? last.replaced : {};
      const before = {...entry, ...replaced};
      const patch = {...replaced, ...choice(before)};
      last = {
        group,
        replaced: pick(before, Object.keys(patch)),
        left: {...entry, ...patch},
      };
      return patch;
    };
}
