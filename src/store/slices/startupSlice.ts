import type { SliceCreator } from '../types';

type Startup = { status: 'loading' | 'ready' } | { status: 'failed'; cause: string };

export interface StartupSlice {
  startup: Startup;
  startApp(): Promise<void>;
}

export const createStartupSlice: SliceCreator<StartupSlice> = (services, set) => ({
  startup: { status: 'loading' },
  async startApp() {
    try {
      await services.start();
      set({ startup: { status: 'ready' } });
    } catch (error) {
      set({ startup: { status: 'failed', cause: String(error) } });
    }
  },
});
