// No font is loaded: widths are estimates, in em, of each phone's system face.
import sumBy from 'lodash/sumBy';
import {isIos} from '../models';
import {isInput, textOf} from './views';

const DIGIT = isIos ? 0.62 : 0.56;
const LETTER = 0.53;
const HEAVIEST_GAIN = isIos ? 0.14 : 0.06;
const LINE_HEIGHT = 1.2;
const WIDTHS = [
  [/\d/, DIGIT],
  [/[ iljI.,:;'’·!|]/, 0.26],
  [/[tfr()/-]/, 0.36],
  [/[mwMW%—…]/, 0.86],
  [/[A-Z]/, 0.66],
];
const PICTURE = /[\ue000-\uf8ff\ud800-\udbff]/;

export function fontSizeOf({props}, textScale) {
  const scale =
    props.allowFontScaling === false
      ? 1
      : Math.min(textScale, props.maxFontSizeMultiplier || Infinity);
  return (props.fontSize ?? 14) * scale;
}

function widthOf(text, props, fontSize) {
  const weight = Number(props.fontWeight) || 400;
  const gain = 1 + (HEAVIEST_GAIN * (weight - 400)) / 500;
  const shown = props.textTransform === 'uppercase' ? text.toUpperCase() : text;
  return sumBy([...shown], glyph => {
    const em = PICTURE.test(glyph)
      ? 1
      : gain * (WIDTHS.find(([kind]) => kind.test(glyph))?.[1] ?? LETTER);
    return em * fontSize + (props.letterSpacing ?? 0);
  });
}

/** Breaks between words, and inside a word that is wider than a line. */
function breakLines(paragraph, fits) {
  const lines = [''];
  const pieces = paragraph
    .split(/(?<= )/)
    .flatMap(word => (fits(word) ? [word] : [...word]));
  for (const piece of pieces) {
    if (lines.at(-1) === '' || fits(lines.at(-1) + piece)) {
      lines[lines.length - 1] += piece;
    } else {
      lines.push(piece);
    }
  }
  return lines;
}

/** How a text or an input's value is set in a given width. */
export function typeset(view, room, textScale) {
  const {props} = view;
  const fontSize = fontSizeOf(view, textScale);
  const measure = line => widthOf(line.trimEnd(), props, fontSize);
  const fits = line => measure(line) <= room + 0.01;
  const lines = textOf(view)
    .split('\n')
    .flatMap(line => (fits(line) ? [line] : breakLines(line, fits)));
  const mostLines =
    isInput(view) && !props.multiline ? 1 : props.numberOfLines || Infinity;
  const lineHeight = props.lineHeight
    ? (props.lineHeight * fontSize) / fontSizeOf(view, 1)
    : LINE_HEIGHT * fontSize;
  return {
    linesNeeded: lines.length,
    width:
      lines.length > 1
        ? Math.min(room, measure(textOf(view)))
        : measure(lines[0]),
    height: Math.min(lines.length, mostLines) * lineHeight,
  };
}
