import {backup} from './backup';
import {board} from './board';
import {common} from './common';
import {disciplines} from './disciplines';
import {drills} from './drills';
import {fields} from './fields';
import {finishes} from './finishes';
import {form} from './form';
import {home} from './home';
import {importing} from './importing';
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
import {snooker} from './snooker';
import {straight} from './straight';
import {undo} from './undo';
import {warnings} from './warnings';

export const en = {
  backup,
  board,
  common,
  disciplines,
  drills,
  fields,
  finishes,
  form,
  home,
  importing,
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
  snooker,
  straight,
  undo,
  warnings,
};
