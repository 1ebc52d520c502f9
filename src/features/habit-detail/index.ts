import type { FeatureRoute } from '../../shared/navigation/routes';

export const habitDetailRoutes: FeatureRoute[] = [];
