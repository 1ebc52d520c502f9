import { act, fireEvent, screen } from '@testing-library/react-native';

import type { NodeDevice } from '../../../../dev/node/createNodeDevice';
import { buildHabit } from '../../../../test/support/builders';
import { advanceTime, renderApp } from '../../../../test/support/renderApp';
import type { LifecycleStatus } from '../../../services/core/platform';

const habits = [buildHabit({ name: 'Therapy' })];

function renderWithLock(prepare?: (device: NodeDevice) => void) {
  return renderApp({ habits, settings: { isAppLockEnabled: true }, prepare });
}

async function setStatus(device: NodeDevice, status: LifecycleStatus) {
  act(() => device.lifecycle.setStatus(status));
  await advanceTime();
}

async function toggleLock(isOn: boolean) {
  fireEvent(screen.getByLabelText('Lock Yeartile'), 'valueChange', isOn);
  await advanceTime();
}

describe('the gate', () => {
  test('hides the habits at launch until the user authenticates', async () => {
    const { user, device } = await renderWithLock(({ authenticator }) =>
      authenticator.setPromptResult('cancelled'),
    );
    expect(screen.getByText('Yeartile is locked')).toBeOnTheScreen();
    expect(screen.queryByText('Therapy')).toBeNull();

    device.authenticator.setPromptResult('success');
    await user.press(screen.getByRole('button', { name: 'Unlock' }));

    expect(screen.getByText('Therapy')).toBeVisible();
  });

  test('says when authentication failed', async () => {
    await renderWithLock(({ authenticator }) => authenticator.setPromptResult('failed'));

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn't confirm/);
  });

  test('covers the habits while inactive, and uncovers them without a prompt', async () => {
    const { device } = await renderWithLock();
    device.authenticator.setPromptResult('cancelled');

    await setStatus(device, 'inactive');
    expect(screen.queryByText('Therapy')).toBeNull();

    await setStatus(device, 'active');
    expect(screen.getByText('Therapy')).toBeVisible();
  });

  test('keeps the open screen and its typed text while locked', async () => {
    const { user, device, navigate } = await renderWithLock();
    await navigate('HabitEditor', {});
    await user.paste(screen.getByLabelText('Name'), 'Journal');

    await setStatus(device, 'background');
    expect(screen.queryByDisplayValue('Journal')).toBeNull();
    await setStatus(device, 'active');

    expect(screen.getByDisplayValue('Journal')).toBeVisible();
  });

  test('opens for a user who has removed the passcode', async () => {
    await renderWithLock(({ authenticator }) => {
      authenticator.setHasPasscode(false);
      authenticator.setPromptResult('failed');
    });

    expect(screen.getByText('Therapy')).toBeVisible();
  });
});

describe('the setting', () => {
  test.each([
    { isOn: true, promptResult: 'success', expected: true },
    { isOn: true, promptResult: 'cancelled', expected: false },
    { isOn: false, promptResult: 'success', expected: false },
    { isOn: false, promptResult: 'failed', expected: true },
  ] as const)('set to $isOn with the result $promptResult is $expected', async (testCase) => {
    const { device, navigate, store } = await renderApp({
      settings: { isAppLockEnabled: !testCase.isOn },
    });
    await navigate('AppLock');
    device.authenticator.setPromptResult(testCase.promptResult);

    await toggleLock(testCase.isOn);

    expect(store.getState().settings.isAppLockEnabled).toBe(testCase.expected);
  });

  test('explains a missing passcode until the user returns with one', async () => {
    const { device, navigate } = await renderApp({
      prepare: ({ authenticator }) => authenticator.setHasPasscode(false),
    });
    await navigate('AppLock');
    expect(screen.getByText('This device has no passcode')).toBeOnTheScreen();

    await setStatus(device, 'background');
    device.authenticator.setHasPasscode(true);
    await setStatus(device, 'active');

    expect(screen.queryByText('This device has no passcode')).toBeNull();
  });

  test('can be turned off after the passcode was removed', async () => {
    const { navigate, store } = await renderWithLock(({ authenticator }) =>
      authenticator.setHasPasscode(false),
    );
    await navigate('AppLock');

    await toggleLock(false);

    expect(store.getState().settings.isAppLockEnabled).toBe(false);
  });
});
