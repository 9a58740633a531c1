import {getTimeZone} from 'react-native-localize';
import type {Clock} from './contract';

export const clock: Clock = {now: () => Date.now(), timeZone: getTimeZone};
