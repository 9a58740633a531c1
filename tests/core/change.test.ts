import {paginate} from 'core/paging';
import {winRateChange} from 'core/stats/change';
import {seeded} from '../support/history';

const CAREERS = 2000;

function shareWith(verdicts, earlierSkill, laterSkill) {
  const random = seeded(2027);
  const career = () =>
    Array.from({length: 400}, (_, playedAt) => ({
      playedAt,
      result:
        random.below(100) < (playedAt < 200 ? earlierSkill : laterSkill)
          ? 'win'
          : 'loss',
    }));
  const judged = Array.from(
    {length: CAREERS},
    () => winRateChange(paginate(career()), null).verdict,
  );
  return judged.filter(verdict => verdicts.includes(verdict)).length / CAREERS;
}

test.each([35, 50, 75])(
  'a steady player who wins %i%% gets an arrow in about one career of twenty',
  skill => {
    expect(
      Math.abs(shareWith(['up', 'down'], skill, skill) - 0.05),
    ).toBeLessThan(0.02);
  },
);

test('a player who steps from 45% to 65% nearly always gets one', () => {
  expect(shareWith(['up'], 45, 65)).toBeGreaterThan(0.96);
});
