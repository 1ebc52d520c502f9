import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';

import { createExpoAuthenticator } from '../expoAuthenticator';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test.each([
  [SecurityLevel.NONE, false],
  [SecurityLevel.SECRET, true],
  [SecurityLevel.BIOMETRIC_STRONG, true],
])('at security level %d hasPasscode is %p', async (level, expected) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(level);

  expect(await createExpoAuthenticator().hasPasscode()).toBe(expected);
});

test.each([
  [{ success: true }, 'success'],
  [{ success: false, error: 'user_cancel' }, 'cancelled'],
  [{ success: false, error: 'lockout' }, 'failed'],
] as const)('the prompt result %j is %s', async (result, expected) => {
  jest.mocked(authenticateAsync).mockResolvedValue(result);

  expect(await createExpoAuthenticator().authenticate('Unlock', 'Cancel')).toBe(expected);
});

test('each request to hide the preview uses a new key, and showing it releases them all', async () => {
  const { setPreviewHidden } = createExpoAuthenticator();

  for (const isHidden of [true, true, false]) await setPreviewHidden(isHidden);

  const expectedCalls = [['app-lock-0'], ['app-lock-1']];
  expect(jest.mocked(preventScreenCaptureAsync).mock.calls).toEqual(expectedCalls);
  expect(jest.mocked(allowScreenCaptureAsync).mock.calls).toEqual(expectedCalls);
});
