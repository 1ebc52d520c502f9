import {
  registerWidgetConfigurationScreen,
  registerWidgetTaskHandler,
} from 'react-native-android-widget';

import type { AppContextValue } from '../store/AppContext';
import { WidgetConfigurationScreen } from '../widgets/WidgetConfigurationScreen';
import { createWidgetTaskHandler } from '../widgets/widgetTaskHandler';
import { AppProviders } from './AppProviders';
import { StartupGate } from './StartupGate';
import { SystemAppearance } from './SystemAppearance';

/** Call it while the entry file is evaluated: Android starts both without the app's own root. */
export function registerAndroidWidgets(context: AppContextValue): void {
  const { services } = context;
  if (services.platform !== 'android') return;
  registerWidgetTaskHandler(createWidgetTaskHandler(services));
  registerWidgetConfigurationScreen((props) => (
    <AppProviders context={context}>
      <SystemAppearance />
      <StartupGate>
        <WidgetConfigurationScreen {...props} widgets={services.widgets} />
      </StartupGate>
    </AppProviders>
  ));
}
