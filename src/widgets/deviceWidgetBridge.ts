import { Directory, Paths } from 'expo-file-system';

import type { PlatformName } from '../services/core/platform';
import { createFileInbox } from '../services/widgets/fileInbox';
import { createIosWidgetBridge } from '../services/widgets/iosWidgetBridge';
import type { WidgetBridge } from '../services/widgets/widgetBridge';
import { createAndroidWidgetBridge } from './androidWidgetBridge';

export function createDeviceWidgetBridge(platform: PlatformName): WidgetBridge {
  if (platform === 'ios') return createIosWidgetBridge();
  return createAndroidWidgetBridge(
    createFileInbox(new Directory(Paths.document, 'WidgetCheckIns')),
  );
}
