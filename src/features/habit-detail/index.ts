import type { FeatureRoute } from '../../shared/navigation/routes';
import { HabitDetailScreen } from './screens/HabitDetailScreen';
import { NoteSearchScreen } from './screens/NoteSearchScreen';
import { ShareYearScreen } from './screens/ShareYearScreen';

export const habitDetailRoutes: FeatureRoute[] = [
  { name: 'HabitDetail', component: HabitDetailScreen },
  { name: 'NoteSearch', component: NoteSearchScreen },
  { name: 'ShareYear', component: ShareYearScreen, presentation: 'modal' },
];
