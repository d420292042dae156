import { common } from './common';
import { signIn } from './sign-in';
import { today } from './today';
import { order } from './order';
import { photo } from './photo';
import { alerts } from './alerts';
import { settings } from './settings';
import { events } from './events';
import { gallery } from './gallery';
import { sales } from './sales';
import { upload } from './upload';
import { requests } from './requests';
import { scouting } from './scouting';
import { maps } from './maps';

export const sections = {
  common,
  signIn,
  today,
  order,
  photo,
  alerts,
  settings,
  events,
  gallery,
  sales,
  upload,
  requests,
  scouting,
  maps,
};
