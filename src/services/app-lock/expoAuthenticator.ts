import {
  authenticateAsync,
  getEnrolledLevelAsync,
  type LocalAuthenticationError,
  SecurityLevel,
} from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { DeviceAuthenticator } from './deviceAuthenticator';

const CANCEL_ERRORS: LocalAuthenticationError[] = ['user_cancel', 'system_cancel', 'app_cancel'];
const MAX_BLUR_INTENSITY = 1;

async function setIosPreviewHidden(isHidden: boolean): Promise<void> {
  // Each enable call adds native observers, so the previous ones are removed first.
  await disableAppSwitcherProtectionAsync();
  if (isHidden) await enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
}

/** Android hides the preview with FLAG_SECURE, which also blocks screenshots. */
function createAndroidPreviewSetter(): DeviceAuthenticator['setPreviewHidden'] {
  const captureKeys: string[] = [];
  return async (isHidden) => {
    if (isHidden) {
      // A recreated activity loses the flag, and the library sets it again only for a new key.
      const captureKey = `app-lock-${captureKeys.length}`;
      captureKeys.push(captureKey);
      await preventScreenCaptureAsync(captureKey);
    } else {
      await Promise.all(captureKeys.splice(0).map((key) => allowScreenCaptureAsync(key)));
    }
  };
}

export function createExpoAuthenticator(): DeviceAuthenticator {
  return {
    hasPasscode: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
    async authenticate(promptMessage, cancelLabel) {
      const result = await authenticateAsync({
        promptMessage,
        cancelLabel,
        disableDeviceFallback: false,
        requireConfirmation: false,
      });
      if (result.success) return 'success';
      return CANCEL_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
    },
    setPreviewHidden:
      Platform.OS === 'android' ? createAndroidPreviewSetter() : setIosPreviewHidden,
  };
}
