import type { FeatureRoute } from '../../shared/navigation/routes';
import { NotificationSettingsScreen } from './screens/NotificationSettingsScreen';

export const remindersRoutes: FeatureRoute[] = [
  { name: 'NotificationSettings', component: NotificationSettingsScreen },
];
