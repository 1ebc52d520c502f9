import type { FeatureRoute } from '../../shared/navigation/routes';

export const settingsRoutes: FeatureRoute[] = [];

export function SettingsScreen(): null {
  return null;
}
