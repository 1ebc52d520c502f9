import type { FeatureRoute } from '../../shared/navigation/routes';
import { HabitEditorScreen } from './screens/HabitEditorScreen';

export const habitEditorRoutes: FeatureRoute[] = [
  { name: 'HabitEditor', component: HabitEditorScreen, presentation: 'modal' },
];
