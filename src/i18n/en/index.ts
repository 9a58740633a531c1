import {backup} from './backup';
import {board} from './board';
import {common} from './common';
import {disciplines} from './disciplines';
import {drills} from './drills';
import {form} from './form';
import {home} from './home';
import {legal} from './legal';
import {match} from './match';
import {matches} from './matches';
import {paywall} from './paywall';
import {practice} from './practice';
import {problems} from './problems';
import {racks} from './racks';
import {records} from './records';
import {recovery} from './recovery';
import {rivals} from './rivals';
import {schedule} from './schedule';
import {scope} from './scope';
import {settings} from './settings';

export const en = {
  backup,
  board,
  common,
  disciplines,
  drills,
  form,
  home,
  legal,
  match,
  matches,
  paywall,
  practice,
  problems,
  racks,
  records,
  recovery,
  rivals,
  schedule,
  scope,
  settings,
};
