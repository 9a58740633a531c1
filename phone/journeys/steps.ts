import {Phone} from '..';

export async function subscribedPhone(model) {
  const phone = new Phone(model);
  await phone.launch();
  await phone.tap('Yearly…');
  return phone;
}

export async function addRival(phone, name) {
  await phone.tap('New rival');
  await phone.type('Rival name', name);
  await phone.pressReturn();
}

/** From a tab and back: a 5–3 win at 9-ball over a new rival. */
export async function logWin(phone, rival) {
  await phone.tap('Log match', '9-ball');
  await addRival(phone, rival);
  await phone.tap('Race to 5', 'Won 5–3', 'Save…', 'Done');
}

/** From Settings. */
export async function chooseBackup(phone, text) {
  const {files} = phone.device;
  files.chosen = 'my backup.json';
  files.addDocument(files.chosen, text);
  await phone.tap('Restore backup');
}

/** On Home, with a history restored. */
export async function phoneWith(history, model) {
  const phone = await subscribedPhone(model);
  await phone.tap('Settings');
  await chooseBackup(phone, JSON.stringify(history));
  await phone.tap('Add to my data', 'Back');
  return phone;
}

/** From a tab to the scoreboard, against a new rival. */
export async function startBoard(phone, discipline, ...format) {
  await phone.tap('Log match', discipline);
  await addRival(phone, 'Sam T.');
  await phone.tap(...format, 'Keep score');
}
