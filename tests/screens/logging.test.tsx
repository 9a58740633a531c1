import {
  launch,
  missing,
  has,
  newRival,
  shows,
  stored,
  tab,
  tap,
  type,
  field,
  isSelected,
} from '../support/app';
import {rowLike} from '../support/records';

const blanks = count => Array(count).fill(rowLike());
const cleared = highRun => rowLike({breakAndRun: true, highRun, winner: 'me'});

async function handicap() {
  await tap('8-ball', 'Handicap');
  await type({'My target': 3, 'Opponent target': 5});
}

const plainRace = (name, discipline) => ({
  log: () => tap(name, 'Race to 3', 'Won 3–2'),
  saved: {
    discipline,
    raceTo: 3,
    myScore: 3,
    oppScore: 2,
    result: 'win',
    racks: [],
  },
  heading: `${name} · Race to 3`,
  figures: [
    'High run: —',
    'Break-and-runs: —',
    'Safety success: —',
    'Fouls per rack: —',
  ],
  edit: () => tap('Race to 5', 'Lost 4–5'),
  edited: {raceTo: 5, myScore: 4, oppScore: 5, result: 'loss'},
});

const CASES = {
  '8-ball handicap 3 against 5, won at 3–4': {
    async log() {
      await handicap();
      await tap('Won 3–4');
    },
    saved: {
      raceTo: null,
      handicap: {myTarget: 3, oppTarget: 5},
      myScore: 3,
      oppScore: 4,
      result: 'win',
    },
    heading: '8-ball · Handicap 3 v 5',
    figures: ['You: 3 racks won', 'Ana: 4 racks won'],
    edit: () => tap('Lost 2–5'),
    edited: {myScore: 2, oppScore: 5, result: 'loss'},
  },
  '8-ball handicap 3 against 5, won at 3–3': {
    async log() {
      await handicap();
      await type({'My score': 3, 'Opponent score': 3});
    },
    saved: {myScore: 3, oppScore: 3, result: 'win'},
    heading: '8-ball · Handicap 3 v 5',
    figures: ['Ana: 3 racks won'],
    edit: () => type({'My target': 4, 'Opponent target': 3}),
    edited: {handicap: {myTarget: 4, oppTarget: 3}, result: 'loss'},
  },
  '9-ball 7–5 with two break-and-runs in a row': {
    log: () =>
      tap(
        '9-ball',
        'Race to 7',
        'Won 7–5',
        'Racks…',
        'Rack 2 break-and-run',
        'Rack 3 break-and-run',
      ),
    saved: {racks: [rowLike(), cleared(9), cleared(9), ...blanks(9)]},
    heading: 'New best: 2 break-and-runs in a row',
    figures: [
      'Break-and-runs: 2 in 12 racks',
      'Run per rack chart: rack 2: 9 break-and-run, rack 3: 9 break-and-run',
    ],
    edit: () =>
      tap('Racks…', 'Rack 3 break-and-run', 'Rack 3 run…', 'Run of 6'),
    edited: {
      racks: [rowLike(), cleared(9), rowLike({highRun: 6}), ...blanks(9)],
    },
  },
  'snooker best of 7 with breaks of 34 and 52': {
    async log() {
      await tap('Snooker', 'Best of 7', 'Won 4–1', 'Frames…');
      await type({'Frame 1 run': 34, 'Frame 4 run': 52});
    },
    saved: {
      raceTo: 4,
      racks: [
        rowLike({highRun: 34}),
        ...blanks(2),
        rowLike({highRun: 52}),
        rowLike(),
      ],
    },
    heading: 'Snooker · Best of 7',
    figures: ['Highest break: 52 points, frame 4', 'You: 4 frames won'],
    async edit() {
      await tap('Frames…');
      await type({'Frame 4 run': ''});
    },
    edited: {racks: [rowLike({highRun: 34}), ...blanks(4)]},
  },
  'straight pool lost 61–100 with a run of 28': {
    async log() {
      await tap('Straight pool', 'Race to 100');
      await type({'My score': 61, 'Opponent score': 100});
      await tap('Innings,…');
      await type({'Inning 1 run': 28});
    },
    saved: {
      raceTo: 100,
      myScore: 61,
      oppScore: 100,
      result: 'loss',
      racks: [rowLike({highRun: 28})],
    },
    heading: 'Straight pool · Race to 100',
    figures: ['High run: 28 balls, inning 1', 'You: 61 points'],
    edit: () => tap('Add one for me'),
    edited: {myScore: 62},
  },
  'a one pocket race': plainRace('One pocket', 'one_pocket'),
  'a bank pool race': plainRace('Bank pool', 'bank_pool'),
  'a 10-ball race': plainRace('10-ball', 'ten_ball'),
  'solo racks': {
    log: () =>
      tap(
        '10-ball',
        'Solo',
        'Racks…',
        'Rack 1 break-and-run',
        'Add one for me',
      ),
    saved: {
      isSolo: true,
      opponentId: null,
      raceTo: null,
      myScore: 1,
      oppScore: 0,
      racks: [cleared(10)],
    },
    heading: '10-ball · No race',
    figures: ['Ghost: 0 racks won'],
    edit: () => tap('Add one for me', 'Racks…', 'Rack 2 foul'),
    edited: {myScore: 2, racks: [cleared(10), rowLike({fouls: 1})]},
  },
  'a 0–0 forfeit': {
    log: () => tap('9-ball', 'Race to 7', 'Forfeit', 'I won'),
    saved: {
      forfeit: true,
      raceTo: null,
      myScore: 0,
      oppScore: 0,
      result: 'win',
    },
    heading: '9-ball · Forfeit',
    figures: ['You: 0 racks won'],
    edit: () => tap('I lost'),
    edited: {result: 'loss'},
  },
  'an overridden result, which an edit keeps': {
    async log() {
      await tap('8-ball', 'No race');
      await type({'My score': 2, 'Opponent score': 4});
      await tap('I won');
    },
    saved: {raceTo: null, myScore: 2, oppScore: 4, result: 'win'},
    heading: '8-ball · No race',
    figures: ['You: 2 racks won'],
    async edit() {
      expect(isSelected('I won')).toBe(true);
      await tap('League');
      await type({Notes: 'They left early', Venue: '  Corner   Club '});
    },
    edited: {isLeague: true, notes: 'They left early', venue: 'Corner Club'},
  },
};

test.each(Object.entries(CASES))(
  '%s is logged, reopened and edited',
  async (_name, given) => {
    const phone = await launch();
    await tap('Log match');
    await newRival('Ana');
    await given.log();
    await tap('Save…');
    const [saved] = await stored('matches');
    expect(saved).toMatchObject({...given.saved, playedAt: phone.now});

    phone.now += 60_000;
    await launch(phone);
    await tab('Matches');
    await tap(saved.isSolo ? 'Ghost…' : 'Ana…');
    expect(shows(given.heading)).toBe(true);
    expect(missing(given.figures)).toEqual([]);

    await tap('Edit');
    expect(field('My score').props.value).toBe(String(saved.myScore));
    await given.edit();
    const isTurned = (given.edited.result ?? saved.result) !== saved.result;
    await tap('Save…', ...(isTurned ? ['Save anyway'] : []));
    expect(has('Log another')).toBe(true);
    expect(await stored('matches')).toEqual([
      {...saved, ...given.edited, updatedAt: phone.now},
    ]);
  },
);
