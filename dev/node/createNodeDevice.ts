import { randomUUID } from 'node:crypto';

import type { Database } from 'sql.js';

import { createServices } from '../../src/bootstrap/createServices';
import type { AppDependencies, Services } from '../../src/services/services';
import { createMemoryBackend } from '../cloud/memoryBackend';
import { createFakeLifecycle, type FakeLifecycle } from '../fakePlatform';
import { createMemoryFileAccess, type MemoryFileAccess } from '../files/memoryFileAccess';
import { createStandIns, type StandIns } from '../standIns';
import { createSqlJsDatabase, openSqlJsConnection } from './openSqlJsConnection';

export interface NodeDeviceOptions {
  /** `YYYY-MM-DDTHH:mm`; Thursday 2027-01-14 at 09:00 by default. */
  localTime?: string;
  timeZone?: string;
  languageTag?: string;
  database?: Database;
  /** Syncs with the device's `memoryCloud`. Sync is off by default. */
  hasCloud?: boolean;
  /** Replaces stand-ins, or the platform. */
  dependencies?: Partial<AppDependencies>;
}

/** The whole app without its screens, on real SQLite and stand-ins. */
export interface NodeDevice extends StandIns {
  database: Database;
  lifecycle: FakeLifecycle;
  files: MemoryFileAccess;
  /** Not yet started. */
  services: Services;
  /** What the services passed to `reportError`. */
  reportedErrors: unknown[];
  /** Stops `services`, and replaces them with new, unstarted ones on the same data and stand-ins. */
  restart(): void;
}

export async function createNodeDevice(options: NodeDeviceOptions = {}): Promise<NodeDevice> {
  const {
    localTime = '2027-01-14T09:00',
    timeZone = 'Europe/London',
    languageTag = 'en-GB',
  } = options;
  const database = options.database ?? (await createSqlJsDatabase());
  const standIns = createStandIns({ getNow: () => Date.now(), getTimeZone: () => timeZone });
  standIns.clock.setLocalTime(localTime);
  const lifecycle = createFakeLifecycle();
  const files = createMemoryFileAccess();
  const backend = createMemoryBackend(standIns.memoryCloud);
  const reportedErrors: unknown[] = [];

  const dependencies: AppDependencies = {
    ...standIns,
    lifecycle,
    files,
    loadCloudBackend: options.hasCloud ? async () => backend : null,
    platform: 'ios',
    openConnection: async () => openSqlJsConnection(database),
    createId: randomUUID,
    getDeviceLocale: () => ({
      languageTags: [languageTag],
      uses24HourClock: true,
      firstWeekday: 1,
    }),
    reportError: (error) => reportedErrors.push(error),
    ...options.dependencies,
  };
  const device: NodeDevice = {
    ...standIns,
    database,
    lifecycle,
    files,
    reportedErrors,
    services: createServices(dependencies),
    restart() {
      device.services.stop();
      device.services = createServices(dependencies);
    },
  };
  return device;
}
