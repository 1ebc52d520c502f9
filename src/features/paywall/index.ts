import type { FeatureRoute } from '../../shared/navigation/routes';

export const paywallRoutes: FeatureRoute[] = [
  { name: 'Paywall', component: () => null, access: 'unentitled' },
];
