import type { ReactNode } from 'react';

import type { FeatureRoute } from '../../shared/navigation/routes';

export const appLockRoutes: FeatureRoute[] = [];

export function AppLockGate({ children }: { children: ReactNode }): ReactNode {
  return children;
}
