import { isEqual } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import { createLocalization, type DeviceLocale, type Localization } from '../../i18n/localization';
import type { Observable } from '../core/observable';
import { type AppLifecycle, subscribeToForeground } from '../core/platform';
import type { Service } from '../core/service';

export interface LocalizationService extends Service {
  state: Observable<Localization>;
}

interface LocalizationDependencies {
  lifecycle: AppLifecycle;
  getDeviceLocale(): DeviceLocale;
}

export function createLocalizationService({
  lifecycle,
  getDeviceLocale,
}: LocalizationDependencies): LocalizationService {
  const state = createStore(() => createLocalization(getDeviceLocale()));

  // Android keeps the app running while the user changes the language or the clock format.
  function refreshLocale() {
    const deviceLocale = getDeviceLocale();
    if (isEqual(deviceLocale, state.getState().deviceLocale)) return;
    state.setState(createLocalization(deviceLocale));
  }

  return { state, watch: () => subscribeToForeground(lifecycle, refreshLocale) };
}
