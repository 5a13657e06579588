import { awards } from './awards';
import { backup } from './backup';
import { common } from './common';
import { errors } from './errors';
import { notifications, reminderNotices } from './notifications';
import { plusFeatures, upgrade } from './plus';
import { settingsText } from './settings';
import { vowText } from './vows';
import { widget } from './widget';

export const en = {
  ...common,
  ...vowText,
  ...settingsText,
  awards,
  backup,
  errors,
  notifications,
  reminderNotices,
  plusFeatures,
  upgrade,
  widget,
} as const;
