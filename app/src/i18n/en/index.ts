import { about } from './about';
import { alarm } from './alarm';
import { billing } from './billing';
import { circle } from './circle';
import { common } from './common';
import { discreet } from './discreet';
import { duress } from './duress';
import { history } from './history';
import { home } from './home';
import { join } from './join';
import { map } from './map';
import { notifications } from './notifications';
import { permissions } from './permissions';
import { pin } from './pin';
import { practice } from './practice';
import { prompts } from './prompts';
import { readiness } from './readiness';
import { recording } from './recording';
import { safety } from './safety';
import { settings } from './settings';
import { units } from './units';
import { walk } from './walk';

export const en = {
  about,
  alarm,
  billing,
  circle,
  common,
  discreet,
  duress,
  history,
  home,
  join,
  map,
  notifications,
  permissions,
  pin,
  practice,
  prompts,
  readiness,
  recording,
  safety,
  settings,
  units,
  walk,
};
