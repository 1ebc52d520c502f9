import type { FeatureRoute } from '../../shared/navigation/routes';
import { AppearanceScreen } from './screens/AppearanceScreen';
import { DayStartScreen } from './screens/DayStartScreen';
import { WeekStartScreen } from './screens/WeekStartScreen';

export { SettingsScreen } from './screens/SettingsScreen';

export const settingsRoutes: FeatureRoute[] = [
  { name: 'WeekStart', component: WeekStartScreen },
  { name: 'DayStart', component: DayStartScreen },
  { name: 'Appearance', component: AppearanceScreen },
];
