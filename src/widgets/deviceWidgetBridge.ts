import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { createFileInbox } from '../services/widgets/fileInbox';
import { createIosWidgetBridge } from '../services/widgets/iosWidgetBridge';
import type { WidgetBridge } from '../services/widgets/widgetBridge';
import { createAndroidWidgetBridge } from './androidWidgetBridge';

export function createDeviceWidgetBridge(): WidgetBridge {
  if (Platform.OS === 'ios') return createIosWidgetBridge();
  return createAndroidWidgetBridge(
    createFileInbox(new Directory(Paths.document, 'WidgetCheckIns')),
  );
}
