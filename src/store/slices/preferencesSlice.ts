import type { Weekday } from '../../domain/calendar';
import { resolveFirstWeekday, type Settings } from '../../domain/settings';
import type { Localization } from '../../i18n/localization';
import type { SliceCreator } from '../types';

export interface PreferencesSlice {
  settings: Settings;
  localization: Localization;
  /** The "Week start" setting as a weekday. */
  firstWeekday: Weekday;
  updateSettings(changes: Partial<Settings>): Promise<boolean>;
}

export const createPreferencesSlice: SliceCreator<PreferencesSlice> = (services, set, get) => {
  function readState() {
    const settings = services.settings.state.getState();
    const localization = services.localization.state.getState();
    const deviceFirstWeekday = localization.deviceLocale.firstWeekday;
    return {
      settings,
      localization,
      firstWeekday: resolveFirstWeekday(settings.weekStart, deviceFirstWeekday),
    };
  }

  services.settings.state.subscribe(() => set(readState()));
  services.localization.state.subscribe(() => set(readState()));
  return {
    ...readState(),
    updateSettings: (changes) =>
      get().reportSaveFailure(services.settings.update((stored) => ({ ...stored, ...changes }))),
  };
};
