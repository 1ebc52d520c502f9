import type { FeatureRoute } from '../../shared/navigation/routes';
import { StatisticsScreen } from './screens/StatisticsScreen';

export const statisticsRoutes: FeatureRoute[] = [
  { name: 'Statistics', component: StatisticsScreen },
];
