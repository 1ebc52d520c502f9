import type { FeatureRoute } from '../../shared/navigation/routes';
import { DaySheetScreen } from './screens/DaySheetScreen';

export const daySheetRoutes: FeatureRoute[] = [
  { name: 'DaySheet', component: DaySheetScreen, presentation: 'sheet' },
];
