import { useLocalization } from '../../../i18n/LocalizationContext';
import { useServices } from '../../../store/AppContext';

/** Returns "iCloud account" or "Google account". */
export function useAccountName(): string {
  const { t } = useLocalization();
  return t(`sync.account.${useServices().platform}`);
}
