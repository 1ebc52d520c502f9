import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { AppSetup } from '../browser/appDriver';

/** One screen in one state. Each file in `scenes/` exports a list of them as `scenes`. */
export interface Scene extends AppSetup {
  name: string;
  /** Leads from Today, or the paywall, to the state. `t` gives labels in the captured language. */
  open?(page: Page, t: TFunction): Promise<void>;
}
