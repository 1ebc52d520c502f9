import type { SliceCreator } from '../types';

export interface Message {
  text: string;
  action?: { label: string; onPress(): void };
}

export interface MessageSlice {
  /** What the snackbar shows. `id` tells two equal messages apart. */
  message: (Message & { id: number }) | null;
  showMessage(message: Message): void;
  dismissMessage(): void;
  /** Awaits a write, shows a message if it fails, and returns whether it succeeded. */
  reportSaveFailure(write: Promise<unknown>): Promise<boolean>;
}

export const createMessageSlice: SliceCreator<MessageSlice> = (services, set, get) => {
  let lastMessageId = 0;
  return {
    message: null,
    showMessage: (message) => set({ message: { ...message, id: ++lastMessageId } }),
    dismissMessage: () => set({ message: null }),
    async reportSaveFailure(write) {
      try {
        await write;
        return true;
      } catch (error) {
        services.reportError(error);
        get().showMessage({ text: get().localization.t('common.saveFailed') });
        return false;
      }
    },
  };
};
