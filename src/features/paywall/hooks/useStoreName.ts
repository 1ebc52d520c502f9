import { useLocalization } from '../../../i18n/LocalizationContext';
import { useServices } from '../../../store/AppContext';

/** Returns the platform store's name as it stands inside a sentence. */
export function useStoreName(): string {
  const { t } = useLocalization();
  return t(`paywall.storeName.${useServices().platform}`);
}
