import { appLockRoutes } from '../features/app-lock';
import { backupRoutes } from '../features/backup';
import { daySheetRoutes } from '../features/day-sheet';
import { habitDetailRoutes } from '../features/habit-detail';
import { habitEditorRoutes } from '../features/habit-editor';
import { manageHabitsRoutes } from '../features/manage-habits';
import { overviewRoutes } from '../features/overview';
import { paywallRoutes } from '../features/paywall';
import { remindersRoutes } from '../features/reminders';
import { settingsRoutes } from '../features/settings';
import { statisticsRoutes } from '../features/statistics';
import { syncRoutes } from '../features/sync';
import { timerRoutes } from '../features/timer';
import type { FeatureRoute } from '../shared/navigation/routes';

export const FEATURE_ROUTES: FeatureRoute[] = [
  ...paywallRoutes,
  ...appLockRoutes,
  ...backupRoutes,
  ...daySheetRoutes,
  ...habitDetailRoutes,
  ...habitEditorRoutes,
  ...manageHabitsRoutes,
  ...overviewRoutes,
  ...remindersRoutes,
  ...settingsRoutes,
  ...statisticsRoutes,
  ...syncRoutes,
  ...timerRoutes,
];
