import { appLock } from './appLock';
import { backup } from './backup';
import { common } from './common';
import { daySheet } from './daySheet';
import { editor } from './editor';
import { habit } from './habit';
import { habitDetail } from './habitDetail';
import { legal } from './legal';
import { manageHabits } from './manageHabits';
import { overview } from './overview';
import { paywall } from './paywall';
import { reminders } from './reminders';
import { settings } from './settings';
import { statistics } from './statistics';
import { sync } from './sync';
import { timer } from './timer';
import { today } from './today';
import { widgets } from './widgets';

export const es = {
  appLock,
  backup,
  common,
  daySheet,
  editor,
  habit,
  habitDetail,
  legal,
  manageHabits,
  overview,
  paywall,
  reminders,
  settings,
  statistics,
  sync,
  timer,
  today,
  widgets,
} as const;
