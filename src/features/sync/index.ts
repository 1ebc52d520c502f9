import type { FeatureRoute } from '../../shared/navigation/routes';
import { SyncScreen } from './screens/SyncScreen';

export const syncRoutes: FeatureRoute[] = [
  // Deleting cloud data must not require a plan.
  { name: 'Sync', component: SyncScreen, access: 'everyone' },
];
