import {I18n} from 'i18n-js';
import {en} from './en';

type Topics = typeof en;

export type TextKey = {
  [Topic in keyof Topics]: `${Topic}.${keyof Topics[Topic] & string}`;
}[keyof Topics];

const i18n = new I18n({en});

// One pass, so that a name such as "%{count}" stays the player's own text.
i18n.interpolate = (_i18n, message, values) =>
  message.replace(/%\{(\w+)\}/g, (_gap, name: string) => String(values[name]));

export const t = (key: TextKey, values?: Record<string, string | number>) =>
  i18n.t(key, values);
