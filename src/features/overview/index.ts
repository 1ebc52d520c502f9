import type { FeatureRoute } from '../../shared/navigation/routes';
import { OverviewDayScreen } from './screens/OverviewDayScreen';

export { OverviewScreen } from './screens/OverviewScreen';

export const overviewRoutes: FeatureRoute[] = [
  { name: 'OverviewDay', component: OverviewDayScreen, presentation: 'sheet' },
];
