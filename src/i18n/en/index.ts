import { alerts } from './alerts';
import { auth } from './auth';
import { common } from './common';
import { delay } from './delay';
import { errors } from './errors';
import { favourites } from './favourites';
import { map } from './map';
import { moderation } from './moderation';
import { notices } from './notices';
import { now } from './now';
import { profile } from './profile';
import { reports } from './reports';
import { rides } from './rides';
import { stations } from './stations';
import { timetable } from './timetable';
import { trains } from './trains';

export const en = {
  alerts,
  auth,
  common,
  delay,
  errors,
  favourites,
  map,
  moderation,
  notices,
  now,
  profile,
  reports,
  rides,
  stations,
  timetable,
  trains,
};
