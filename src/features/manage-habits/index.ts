import type { FeatureRoute } from '../../shared/navigation/routes';
import { ManageHabitsScreen } from './screens/ManageHabitsScreen';
import { PauseScreen } from './screens/PauseScreen';
import { RecentlyDeletedScreen } from './screens/RecentlyDeletedScreen';

export const manageHabitsRoutes: FeatureRoute[] = [
  { name: 'ManageHabits', component: ManageHabitsScreen },
  { name: 'RecentlyDeleted', component: RecentlyDeletedScreen },
  { name: 'Pause', component: PauseScreen },
];
