import {I18n} from 'i18n-js';
import {en} from './en';
import {formatNumber} from './numbers';

type Topics = typeof en;

export type TextKey = {
  [Topic in keyof Topics]: `${Topic}.${keyof Topics[Topic] & string}`;
}[keyof Topics];

const i18n = new I18n({en});

// One pass, so that a name such as "%{count}" stays the player's own text.
// "%{#count}" is a number that may be large, and gets separators.
i18n.interpolate = (_i18n, message, values) =>
  message.replace(/%\{(#?)(\w+)\}/g, (_gap, isLarge: string, name: string) =>
    isLarge ? formatNumber(Number(values[name])) : String(values[name]),
  );

export const t = (key: TextKey, values?: Record<string, string | number>) =>
  i18n.t(key, values);
