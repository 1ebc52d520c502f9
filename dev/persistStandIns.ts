import type { StoreApi } from 'zustand/vanilla';

import { createDatabase } from '../src/db/database';
import { openExpoConnection } from '../src/db/openExpoConnection';

/** Restores each store's saved state and saves its changes, so that a reload keeps the set-up. */
export async function persistStandIns(stores: Record<string, StoreApi<object>>): Promise<void> {
  const database = createDatabase(() => openExpoConnection('yeartile-stand-ins.db'));
  for (const [key, store] of Object.entries(stores)) {
    const saveState = () =>
      database.transact(({ keyValues }) => keyValues.save(key, store.getState()));
    const savedState = await database.read(({ keyValues }) => keyValues.find(key));
    if (savedState === undefined) await saveState();
    else store.setState(savedState as object);
    store.subscribe(() => void saveState());
  }
}
