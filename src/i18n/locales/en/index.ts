import { common } from './common';
import { notifications, reminderNotices } from './notifications';
import { widget } from './widget';

export const en = { ...common, notifications, reminderNotices, widget } as const;
