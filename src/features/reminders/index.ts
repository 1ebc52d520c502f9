import type { FeatureRoute } from '../../shared/navigation/routes';

export const remindersRoutes: FeatureRoute[] = [];
