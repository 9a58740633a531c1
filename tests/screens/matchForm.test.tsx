import {act, fireEvent} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {DAY} from 'core/time';
import {
  alerts,
  button,
  field,
  has,
  isSelected,
  launch,
  launchWith,
  names,
  newRival,
  pickDate,
  shows,
  stored,
  tab,
  tap,
  type,
  wait,
} from '../support/app';
import {at, backup, match, rival} from '../support/records';

const season = () =>
  backup({
    opponents: [rival('Sam T.'), rival('Ana')],
    matches: [
      match('win', at(2026, 12, 1), {
        discipline: 'snooker',
        raceTo: 4,
        myScore: 4,
        venue: 'Café Carom',
      }),
      match('win', at(2026, 12, 2), {
        discipline: 'eight_ball',
        opponentId: 'Ana',
        raceTo: null,
        handicap: {myTarget: 5, oppTarget: 7},
      }),
      match('win', at(2026, 12, 3), {venue: 'Corner Club'}),
    ],
  });

describe('defaults', () => {
  test('a first form chooses nothing, and names each thing that is missing', async () => {
    await launch();
    await tap('Log match', 'Save');
    expect(alerts()).toEqual([
      'Choose a discipline',
      'Choose a rival, add a new one, or choose Solo',
      'Enter both scores',
    ]);
  });

  test('the discipline, its race and the venue are remembered, and the rival is not', async () => {
    await launchWith(season());
    await tap('Log match');
    expect(['9-ball', 'Race to 5', 'Sam T.'].map(isSelected)).toEqual([
      true,
      true,
      false,
    ]);
    expect(field('Venue').props.value).toBe('Corner Club');
    expect(field('My score').props.value).toBe('');
    await tap('Snooker');
    expect(isSelected('Best of 7')).toBe(true);
  });

  test('a race that the player chose outlives a change of discipline', async () => {
    await launchWith(season());
    await tap('Log match');
    await type({'Race to': 13});
    await tap('10-ball');
    expect(field('Race to').props.value).toBe('13');
  });

  test('a rival’s last handicap is offered again in that discipline only', async () => {
    await launchWith(season());
    await tap('Log match', 'Ana');
    expect(has('Last handicap…')).toBe(false);
    await tap(
      '8-ball',
      'Race to 3',
      'Last handicap: you to 5, them to 7',
      'Won 5–6',
      'Save · Won 5–6',
    );
    expect((await stored('matches')).pop().handicap).toEqual({
      myTarget: 5,
      oppTarget: 7,
    });
  });

  test('past venues are suggested as one is typed', async () => {
    await launchWith(season());
    await tap('Log match');
    await type({Venue: 'cafe'});
    expect(has('Corner Club')).toBe(false);
    await tap('Café Carom');
    expect(field('Venue').props.value).toBe('Café Carom');
  });

  test('Log another keeps the discipline, race, venue, league flag and date', async () => {
    const phone = await launchWith(season());
    await tap(
      'Log match',
      '10-ball',
      'Ana',
      'Race to 3',
      'Won 3–0',
      'Yesterday',
      'League',
    );
    await type({Venue: 'Union Hall', Notes: 'First'});
    await tap('Save…', 'Log another');
    expect([isSelected('Ana'), field('Notes').props.value]).toEqual([
      false,
      '',
    ]);
    await tap('Sam T.', 'Lost 1–3', 'Save…', 'Done');
    const kept = {
      discipline: 'ten_ball',
      raceTo: 3,
      venue: 'Union Hall',
      isLeague: true,
      playedAt: phone.now - DAY,
    };
    expect((await stored('matches')).slice(-2)).toMatchObject([kept, kept]);
    expect(has('Recent form: L W W W W')).toBe(true);
  });
});

describe('rivals', () => {
  test('another letter case and spacing is the same rival', async () => {
    await launchWith(season());
    await tap('Log match');
    await newRival(' sam  t. ');
    expect(isSelected('Sam T.')).toBe(true);
    await tap('Won 5–0', 'Save…');
    expect(await stored('opponents')).toHaveLength(2);
    expect((await stored('matches')).pop().opponentId).toBe('Sam T.');
  });

  test('a new rival exists only once the match saves, with or without Enter', async () => {
    await launchWith(season());
    await tap('Log match');
    await newRival('Kit');
    await tap('Cancel', 'Discard', 'Log match', 'New rival');
    await type({'Rival name': '%{count} $&'});
    await tap('Won 5–0', 'Save…');
    expect(has('Head-to-head with %{count} $&')).toBe(true);
    expect((await stored('opponents')).map(({name}) => name).sort()).toEqual([
      '%{count} $&',
      'Ana',
      'Sam T.',
    ]);
  });
});

describe('errors', () => {
  test('level scores are blocked, with or without a race', async () => {
    await launchWith(season());
    await tap('Log match', 'Ana');
    await type({'My score': 5, 'Opponent score': 5});
    await tap('Save');
    expect(alerts()).toEqual([
      "Scores don't match the race / Ties aren't allowed. One of you needs exactly 5",
    ]);
    await tap('No race');
    expect(alerts()).toEqual([
      "Ties aren't allowed / For a walkover, choose Forfeit",
    ]);
    await tap('Forfeit');
    expect(alerts()).toEqual(['Choose who won']);
    await tap('I lost');
    expect([alerts(), names('Save…')]).toEqual([[], ['Save · Lost 5–5']]);
  });

  test('a result cannot be overridden under a race', async () => {
    await launchWith(season());
    await tap('Log match', 'Ana', 'Lost 2–5');
    expect(has('I won')).toBe(false);
    await tap('No race', 'I won');
    expect(names('Save…')).toEqual(['Save · Won 2–5']);
    await tap('Race to 5');
    expect(names('Save…')).toEqual(['Save · Lost 2–5']);
  });

  test('a date in the future warns beside the date', async () => {
    const phone = await launchWith(season());
    await tap('Log match');
    expect(shows('This date is in the future')).toBe(false);
    await pickDate(new Date(phone.now + DAY));
    expect(shows('This date is in the future')).toBe(true);
  });
});

describe('leaving', () => {
  test('an untouched form closes at once, and a changed one asks', async () => {
    await launchWith(season());
    await tap(
      'Log match',
      'Cancel',
      'Log match',
      'Ana',
      'Cancel',
      'Keep editing',
    );
    expect(isSelected('Ana')).toBe(true);
    await tap('Cancel', 'Discard');
    expect([has('Log match'), has('Resume')]).toEqual([true, false]);
  });

  test('the back button asks too', async () => {
    const listening = jest.spyOn(BackHandler, 'addEventListener');
    await launchWith(season());
    await tap('Log match', 'Ana');
    await act(async () => listening.mock.calls.at(-1)[1]());
    expect(shows('Discard your changes?')).toBe(true);
  });

  test('two taps on Save make one match and one rival', async () => {
    await launch();
    await tap('Log match', '9-ball', 'Race to 3', 'Won 3–0');
    await newRival('Kit');
    const save = button('Save…');
    fireEvent.press(save);
    fireEvent.press(save);
    await wait();
    expect([
      (await stored('matches')).length,
      (await stored('opponents')).length,
    ]).toEqual([1, 1]);
  });

  test('what is typed during a slow save stays on screen, and saves into the same match', async () => {
    const phone = await launch();
    await tap('Log match', '9-ball', 'Solo', 'Race to 3', 'Won 3–0');
    phone.disk.failWrites();
    await tap('Save…');
    await type({Notes: 'Late thought'});
    phone.disk.heal();
    await wait(4000);
    expect(field('Notes').props.value).toBe('Late thought');
    await tap('Save…');
    expect(await stored('matches')).toMatchObject([{notes: 'Late thought'}]);
  });
});

describe('drafts', () => {
  test('a draft outlives a kill, counts for nothing, and goes once saved', async () => {
    const phone = await launchWith(season());
    await tap('Log match', 'Ana', 'Lost 2–5', 'Racks…', 'Rack 1 foul');
    await launch(phone);
    expect(has('Win rate: 100%, 3 won, 0 lost')).toBe(true);
    await tap('Resume', 'Save · Lost 2–5');
    expect(has('Fouls per rack: 0.14, 1 in 7 racks')).toBe(true);
    await launch(phone);
    expect([has('Resume'), has('Win rate: 75%…')]).toEqual([false, true]);
  });

  test('logging another match leaves a waiting draft alone', async () => {
    await launchWith(season());
    await tap('Log match', 'Ana', 'Lost 2–5', 'Cancel', 'Keep as a draft');
    await tap('Log match', 'Sam T.', 'Won 5–1', 'Save…', 'Done', 'Resume');
    expect(names('Save…')).toEqual(['Save · Lost 2–5']);
  });

  test('a discarded draft can be brought back until the app closes', async () => {
    const phone = await launchWith(season());
    await tap('Log match', 'Ana');
    await launch(phone);
    await tap('Discard', 'Undo');
    expect(has('Resume')).toBe(true);
    await tap('Discard');
    await launch(phone);
    expect(has('Resume')).toBe(false);
  });

  test('the draft of an edit changes nothing until it is saved over its match', async () => {
    const phone = await launchWith(season());
    await tab('Matches');
    await tap('Sam T. · 5–3 · 9-ball…', 'Edit', 'Lost 0–5');
    await launch(phone);
    expect(has('Current streak: W3…')).toBe(true);
    await tap('Resume', 'Save…', 'Save anyway', 'Done');
    expect(has('Recent form: L W W')).toBe(true);
  });
});
