import {useTextScale} from './textScale';

const MOST_CHARACTERS = 17;

/** A title that would not fit its bar or button takes a smaller face. */
export const useTitleFace = (title: string) =>
  title.length * Math.min(useTextScale(), 1.5) > MOST_CHARACTERS
    ? 'boardLabel'
    : 'title';
