import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { Ownership } from '../../dev/billing/fakeBilling';
import {
  createNodeDevice,
  type NodeDevice,
  type NodeDeviceOptions,
} from '../../dev/node/createNodeDevice';
import { saveRecords } from '../../dev/seed/seeds';
import { createApp } from '../../src/bootstrap/createApp';
import type { RecordSet } from '../../src/domain/records';
import type { Settings } from '../../src/domain/settings';
import type { RouteName, RouteParams } from '../../src/shared/navigation/routes';

interface RenderOptions extends NodeDeviceOptions, Partial<RecordSet> {
  /** `yearly` by default. */
  ownership?: Ownership;
  settings?: Partial<Settings>;
  /** Sets up the stand-ins before the app starts. */
  prepare?(device: NodeDevice): void | Promise<void>;
}

const devices: NodeDevice[] = [];

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'performance'] });
});

afterEach(() => {
  for (const device of devices.splice(0)) device.services.stop();
});

/** Advances the timers and the device's clock, and lets the screen catch up. */
export async function advanceTime(milliseconds = 0) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function createScreenDevice(options: NodeDeviceOptions = {}) {
  const dependencies = { platform: Platform.OS as 'ios' | 'android', ...options.dependencies };
  const device = await createNodeDevice({ ...options, dependencies });
  devices.push(device);
  return device;
}

/** Renders the app on `device` as it is, like a launch. */
export async function launchApp(device: NodeDevice) {
  const app = createApp(device.services);
  render(<app.Root />);
  await advanceTime();
  await advanceTime();

  return {
    ...app,
    device,
    user: userEvent.setup({ advanceTimers: advanceTime }),
    async navigate<Name extends RouteName>(name: Name, params?: RouteParams[Name]) {
      act(() => app.navigationRef.dispatch({ type: 'NAVIGATE', payload: { name, params } }));
      await advanceTime();
    },
    /** Quits the app and launches it again on the same data. */
    restart() {
      screen.unmount();
      device.restart();
      return launchApp(device);
    },
  };
}

/** Renders the whole app on real SQLite, with the given records stored. */
export async function renderApp(options: RenderOptions = {}) {
  const device = await createScreenDevice(options);
  device.billing.setOwnership(options.ownership ?? 'yearly');
  await options.prepare?.(device);
  await device.services.settings.update((settings) => ({ ...settings, ...options.settings }));
  await device.services.records.execute(saveRecords(options));
  return launchApp(device);
}
