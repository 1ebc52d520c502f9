import type { FeatureRoute } from '../../shared/navigation/routes';
import { PrivacyScreen, TermsScreen } from './screens/LegalScreens';
import { PaywallScreen } from './screens/PaywallScreen';
import { PlanScreen } from './screens/PlanScreen';

export const paywallRoutes: FeatureRoute[] = [
  { name: 'Paywall', component: PaywallScreen, access: 'unentitled' },
  { name: 'Plan', component: PlanScreen },
  { name: 'Terms', component: TermsScreen, access: 'everyone' },
  { name: 'Privacy', component: PrivacyScreen, access: 'everyone' },
];
