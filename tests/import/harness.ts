import {guessColumns} from 'core/import/columns';
import {readRows} from 'core/import/readRows';
import {readSheet} from 'core/import/sheet';
import {runToEnd} from '../storage/harness';

export const sheetOf = content =>
  runToEnd(
    readSheet({bytes: Buffer.byteLength(content), text: content.toString()}),
  );

export function readCsv(text, answers = {}) {
  const sheet = sheetOf(text);
  const reading = runToEnd(
    readRows(sheet, guessColumns(sheet.headings), {
      discipline: 'nine_ball',
      ...answers,
    }),
  );
  return {
    ...reading,
    matches: reading.matches.map(({content, rivalName}) => ({
      ...content,
      rivalName,
    })),
    causes: reading.leftOut.map(
      ({number, fault}) => `${number} ${fault.problem?.code ?? fault.code}`,
    ),
  };
}
