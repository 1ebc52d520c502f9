import type { FeatureRoute } from '../../shared/navigation/routes';

export const overviewRoutes: FeatureRoute[] = [];

export function OverviewScreen(): null {
  return null;
}
