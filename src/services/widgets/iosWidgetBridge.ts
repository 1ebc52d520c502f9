import { ExtensionStorage } from '@bacons/apple-targets';
import { applicationId } from 'expo-application';
import { Directory, Paths } from 'expo-file-system';

import { createFileInbox } from './fileInbox';
import type { WidgetBridge } from './widgetBridge';

// `targets/widget/Model/SharedStore.swift` uses the same names.
const SNAPSHOT_KEY = 'widgetSnapshot';
const INBOX_DIRECTORY_NAME = 'WidgetCheckIns';

/** Shares the snapshot through the app group's `UserDefaults`, which replaces a value atomically. */
export function createIosWidgetBridge(): WidgetBridge {
  const appGroup = `group.${applicationId}`;
  const container = Paths.appleSharedContainers[appGroup];
  if (container === undefined) {
    throw new Error(`The app's entitlements do not include the app group ${appGroup}`);
  }
  const storage = new ExtensionStorage(appGroup);

  return {
    inbox: createFileInbox(new Directory(container, INBOX_DIRECTORY_NAME)),
    async publish({ snapshot }) {
      const json = JSON.stringify(snapshot);
      // WidgetKit limits the reloads that an app may request from the background.
      if (storage.get(SNAPSHOT_KEY) === json) return;
      storage.set(SNAPSHOT_KEY, json);
      ExtensionStorage.reloadWidget();
    },
  };
}
