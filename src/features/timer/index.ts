import type { FeatureRoute } from '../../shared/navigation/routes';
import { TimerScreen } from './screens/TimerScreen';

export const timerRoutes: FeatureRoute[] = [
  { name: 'Timer', component: TimerScreen, presentation: 'modal' },
];
