import { createStore } from 'zustand/vanilla';

import type { Observable } from '../../src/services/core/observable';
import type {
  CheckInInbox,
  WidgetBridge,
  WidgetUpdate,
} from '../../src/services/widgets/widgetBridge';

export interface FakeWidgetBridge extends WidgetBridge {
  /** The inbox's text by file name. */
  files: Map<string, string>;
  /** The last published update. */
  state: Observable<WidgetUpdate | null>;
}

function createMemoryInbox(files: Map<string, string>): CheckInInbox {
  return {
    listFileNames: async () => [...files.keys()],
    async readFile(fileName) {
      const text = files.get(fileName);
      if (text === undefined) throw new Error(`The inbox has no file named ${fileName}`);
      return text;
    },
    writeFile: async (fileName, text) => void files.set(fileName, text),
    deleteFile: async (fileName) => void files.delete(fileName),
  };
}

export function createFakeWidgetBridge(): FakeWidgetBridge {
  const files = new Map<string, string>();
  const state = createStore<WidgetUpdate | null>(() => null);
  return {
    files,
    state,
    inbox: createMemoryInbox(files),
    publish: async (update) => state.setState(update, true),
  };
}
