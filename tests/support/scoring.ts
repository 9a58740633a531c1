import {alerts, launchWith, names, stored, tab, tap} from './app';
import {at, backup, match, rival} from './records';

export const [ME, THEM] = ['Rack to me…', 'Rack to opponent…'];

export const score = () => names('Score:…')[0].slice('Score: '.length);

/** Why the last tap changed nothing. */
export const refusal = () => alerts().pop()?.split(' / ')[0];

export const launchAfter = (...matches) =>
  launchWith(
    backup({
      opponents: [rival('Sam T.'), rival('Ana')],
      matches: matches.map((fields, day) =>
        match('win', at(2026, 12, day + 1), fields),
      ),
    }),
  );

/** On the board against Sam T., after a race to 5 at 9-ball. */
export async function keepScore(...format) {
  const phone = await launchAfter({});
  await tap('Keep score', 'Sam T.', ...format, 'Start');
  return phone;
}

/** In the form of a saved match, which it returns. */
export async function edit(fields) {
  await launchAfter(fields);
  await tab('Matches');
  await tap('Sam T.…', 'Edit');
  return (await stored('matches'))[0];
}

/** Taps Save, or "Save anyway" where that has been asked. */
export async function saved() {
  await tap('Save…');
  return (await stored('matches')).pop();
}
