import type { FeatureRoute } from '../../shared/navigation/routes';
import { AppLockScreen } from './screens/AppLockScreen';

export { AppLockGate } from './components/AppLockGate';

export const appLockRoutes: FeatureRoute[] = [{ name: 'AppLock', component: AppLockScreen }];
