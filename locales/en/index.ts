import { auth } from './auth';
import { calendar } from './calendar';
import { common } from './common';
import { defects } from './defects';
import { due } from './due';
import { errors } from './errors';
import { events } from './events';
import { inspections } from './inspections';
import { markup } from './markup';
import { reminders } from './reminders';
import { report } from './report';
import { scaffolds } from './scaffolds';
import { settings } from './settings';
import { sites } from './sites';
import { sync } from './sync';
import { tags } from './tags';
import { team } from './team';
import { terms } from './terms';
import { validation } from './validation';

export const en = {
  auth,
  calendar,
  common,
  defects,
  due,
  errors,
  events,
  inspections,
  markup,
  reminders,
  report,
  scaffolds,
  settings,
  sites,
  sync,
  tags,
  team,
  terms,
  validation,
};
