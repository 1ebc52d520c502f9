import type { FeatureRoute } from '../../shared/navigation/routes';
import { ExportScreen } from './screens/ExportScreen';
import { ImportScreen } from './screens/ImportScreen';
import { SafetyBackupsScreen } from './screens/SafetyBackupsScreen';

export const backupRoutes: FeatureRoute[] = [
  { name: 'Export', component: ExportScreen, access: 'everyone' },
  { name: 'Import', component: ImportScreen },
  { name: 'SafetyBackups', component: SafetyBackupsScreen },
];
