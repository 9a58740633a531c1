import type {Discipline} from 'core/matches/disciplines';

export const disciplines = {
  eight_ball: '8-ball',
  nine_ball: '9-ball',
  ten_ball: '10-ball',
  snooker: 'Snooker',
  straight_pool: 'Straight pool',
  one_pocket: 'One pocket',
  bank_pool: 'Bank pool',
  all: 'All games',
  one: 'Discipline',
  filter: 'Discipline filter: %{chosen}',
} satisfies Record<Discipline | 'all' | 'one' | 'filter', string>;
