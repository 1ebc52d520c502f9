import type { FeatureRoute } from '../../shared/navigation/routes';
import { LockSettingsScreen } from './screens/LockSettingsScreen';

export { AppLockGate } from './components/AppLockGate';

export const appLockRoutes: FeatureRoute[] = [{ name: 'AppLock', component: LockSettingsScreen }];
