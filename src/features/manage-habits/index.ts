import type { FeatureRoute } from '../../shared/navigation/routes';

export const manageHabitsRoutes: FeatureRoute[] = [];
