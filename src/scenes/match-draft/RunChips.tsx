import range from 'lodash/range';
import {NumberChips} from 'components/NumberChips';
import type {DisciplineRules} from 'core/matches/disciplines';
import {t} from 'i18n';

interface Props {
  rules: DisciplineRules;
  chosen: number;
  onChoose(run: number): void;
}

export const RunChips = ({rules, ...choice}: Props) => (
  <NumberChips
    numbers={range((rules.longestRun ?? 0) + 1)}
    labelOf={run => t('racks.runOf', {run})}
    {...choice}
  />
);
