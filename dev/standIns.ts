import type { Clock } from '../src/services/core/platform';
import { createFakeNotifier, type FakeNotifier } from '../test/fakes/fakeNotifier';
import { type AdjustableClock, createAdjustableClock } from './adjustableClock';
import { createFakeBilling, type FakeBilling } from './billing/fakeBilling';
import { createFakeCloudIdentity, type FakeCloudIdentity } from './cloud/fakeCloudIdentity';
import { createMemoryCloud, type MemoryCloud } from './cloud/memoryCloud';
import { createFakeAuthenticator, type FakeAuthenticator } from './fakeAuthenticator';
import { createFakeNetwork, type FakeNetwork } from './fakePlatform';
import { createFakeWidgetBridge, type FakeWidgetBridge } from './widgets/fakeWidgetBridge';

/** The fakes that the dev entry, the tests and the benchmarks share. They run on Node too. */
export interface StandIns {
  clock: AdjustableClock;
  network: FakeNetwork;
  billing: FakeBilling;
  notifier: FakeNotifier;
  widgetBridge: FakeWidgetBridge;
  authenticator: FakeAuthenticator;
  cloudIdentity: FakeCloudIdentity;
  memoryCloud: MemoryCloud;
}

export function createStandIns(baseClock: Clock): StandIns {
  const clock = createAdjustableClock(baseClock);
  return {
    clock,
    network: createFakeNetwork(),
    billing: createFakeBilling({ clock }),
    notifier: createFakeNotifier(),
    widgetBridge: createFakeWidgetBridge(),
    authenticator: createFakeAuthenticator(),
    cloudIdentity: createFakeCloudIdentity(),
    memoryCloud: createMemoryCloud(clock.getNow),
  };
}
