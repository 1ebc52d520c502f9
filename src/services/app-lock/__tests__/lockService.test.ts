import { setImmediate as flushPromises } from 'node:timers/promises';

import { createNodeDevice, type NodeDevice } from '../../../../dev/node/createNodeDevice';
import type { LifecycleStatus } from '../../core/platform';

let device: NodeDevice;

const getLockState = () => device.services.appLock.state.getState();
const getPromptCount = () => device.authenticator.state.getState().promptMessages.length;

async function setStatuses(...statuses: LifecycleStatus[]) {
  for (const status of statuses) {
    device.lifecycle.setStatus(status);
    await flushPromises();
  }
}

async function startApp(isAppLockEnabled = true) {
  await device.services.settings.update((settings) => ({ ...settings, isAppLockEnabled }));
  await device.services.start();
  await flushPromises();
}

beforeEach(async () => {
  device = await createNodeDevice();
});

afterEach(() => device.services.stop());

test('with the lock off, leaving the app neither locks nor prompts', async () => {
  await startApp(false);
  await setStatuses('inactive', 'background', 'active');

  expect(getLockState()).toMatchObject({ isLocked: false, isCovered: false });
  expect(getPromptCount()).toBe(0);
});

test('a start in the background prompts only once the app becomes active', async () => {
  await setStatuses('background');
  await startApp();
  expect(getPromptCount()).toBe(0);

  await setStatuses('active');

  expect(getPromptCount()).toBe(1);
});

test('returning from the background prompts again', async () => {
  await startApp();
  await setStatuses('inactive', 'background', 'active');

  expect(getPromptCount()).toBe(2);
});

describe.each(['inactive', 'background'] as const)('a prompt that makes the app %s', (status) => {
  test.each([
    ['success', false],
    ['cancelled', true],
    ['failed', true],
  ] as const)('is not repeated after the result %s', async (promptResult, isLocked) => {
    device.authenticator.setPromptResult('pending');
    await startApp();

    await setStatuses(status);
    device.authenticator.setPromptResult(promptResult);
    await flushPromises();
    await setStatuses('active');

    expect(getPromptCount()).toBe(1);
    expect(getLockState().isLocked).toBe(isLocked);
  });
});

test('leaving during the prompt that turns the lock off locks the app', async () => {
  await startApp();
  device.authenticator.setPromptResult('pending');
  const request = device.services.appLock.setEnabled(false);

  await setStatuses('inactive', 'background');
  device.authenticator.setPromptResult('cancelled');
  await request;

  expect(getLockState().isLocked).toBe(true);
});

test('a second unlock request does not open a second prompt', async () => {
  device.authenticator.setPromptResult('pending');
  await startApp();

  await device.services.appLock.unlock();

  expect(getPromptCount()).toBe(1);
});

test('an authenticator that throws leaves the app locked and able to retry', async () => {
  jest.spyOn(device.authenticator, 'hasPasscode').mockRejectedValue(new Error('No activity'));
  await startApp();

  expect(getLockState()).toMatchObject({
    isLocked: true,
    hasFailed: true,
    isAuthenticating: false,
  });
});

test('the lock cannot be turned on without a passcode', async () => {
  device.authenticator.setHasPasscode(false);
  await startApp(false);

  await device.services.appLock.setEnabled(true);

  expect(device.services.settings.state.getState().isAppLockEnabled).toBe(false);
});

test('the preview is hidden from launch', async () => {
  await startApp();

  expect(device.authenticator.state.getState().isPreviewHidden).toBe(true);
});

test.each([true, false])('setEnabled(%p) updates the preview', async (isEnabled) => {
  await startApp(!isEnabled);

  await device.services.appLock.setEnabled(isEnabled);

  expect(device.authenticator.state.getState().isPreviewHidden).toBe(isEnabled);
});
