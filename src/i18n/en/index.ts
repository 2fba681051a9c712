import { auth } from './auth';
import { card } from './card';
import { centres } from './centres';
import { claimForm } from './claimForm';
import { claims } from './claims';
import { common } from './common';
import { documents } from './documents';
import { errors } from './errors';
import { home } from './home';
import { notifications } from './notifications';
import { review } from './review';
import { settings } from './settings';

export const en = {
  auth,
  card,
  centres,
  claimForm,
  claims,
  common,
  documents,
  errors,
  home,
  notifications,
  review,
  settings,
};
