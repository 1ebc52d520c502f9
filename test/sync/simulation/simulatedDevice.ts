import { memoize } from 'es-toolkit';
import type { BindParams, Database as SqlJsDatabase } from 'sql.js';

import type { Transport } from '../../../dev/cloud/memorySession';
import { createSqlJsDatabase } from '../../../dev/node/openSqlJsConnection';
import { SyncError } from '../../../src/services/sync/syncError';
import type { createMemoryEnvironment } from '../memoryEnvironment';
import type { Fault } from './actions';

/** Slightly more than a run with changes takes, so that a fault can hit any of its steps. */
const REQUEST_COUNT_PER_RUN = 10;
const STEP_COUNT_PER_RUN = 120;
const TRANSACTION_STATEMENTS = ['BEGIN IMMEDIATE', 'COMMIT'];

type ConcurrentActions = Record<'concurrentEdit' | 'concurrentSync', () => Promise<unknown>>;

/** Calls `onStatement` before each statement. Preparing each only once makes a seed much faster. */
function observeStatements(sqlite: SqlJsDatabase, onStatement: () => void) {
  const getStatement = memoize((sql: string) => sqlite.prepare(sql));
  return {
    exec(sql: string) {
      // After a kill, SQLite rolls the open transaction back when the file is next opened.
      if (sql !== 'ROLLBACK') onStatement();
      return TRANSACTION_STATEMENTS.includes(sql) ? getStatement(sql).run() : sqlite.exec(sql);
    },
    run(sql: string, parameters: BindParams) {
      onStatement();
      getStatement(sql).run(parameters);
    },
    prepare(sql: string, parameters: BindParams) {
      onStatement();
      const statement = getStatement(sql);
      statement.bind(parameters);
      return {
        step: () => statement.step(),
        getAsObject: () => statement.getAsObject(),
        free: () => statement.reset(),
      };
    },
  } as SqlJsDatabase;
}

/** A device whose process can be killed before any SQL statement, and around any request. */
export async function createSimulatedDevice(
  environment: ReturnType<typeof createMemoryEnvironment>,
) {
  const sqlite = await createSqlJsDatabase();
  sqlite.exec('PRAGMA locking_mode = EXCLUSIVE; PRAGMA synchronous = OFF');
  let stepsUntilKill = Infinity;

  function takeStep() {
    stepsUntilKill -= 1;
    if (stepsUntilKill < 0) throw new Error('The process was killed');
  }

  const killableSqlite = observeStatements(sqlite, takeStep);
  let device = await environment.addDevice({ sqlite: killableSqlite });

  const killableTransport: Transport = async (_name, send) => {
    takeStep();
    const response = send();
    takeStep();
    return response;
  };

  function createFaultyTransport(
    { kind, stepIndex }: Fault,
    concurrentActions: ConcurrentActions,
  ): Transport {
    let requestIndex = -1;
    return async (_name, send) => {
      requestIndex += 1;
      if (kind === 'kill' || requestIndex !== stepIndex % REQUEST_COUNT_PER_RUN) return send();
      if (kind === 'concurrentEdit' || kind === 'concurrentSync') {
        await concurrentActions[kind]();
        return send();
      }
      if (kind === 'dropResponse') send();
      throw new SyncError('timeout', kind);
    };
  }

  async function killDuringRun(stepIndex: number) {
    const isOnline = await device.network.isOnline();
    stepsUntilKill = stepIndex % STEP_COUNT_PER_RUN;
    device.backend.setTransport(killableTransport);
    await device.sync.synchronize();
    stepsUntilKill = Infinity;
    device = await environment.restartDevice(device);
    device.network.setOnline(isOnline);
  }

  return {
    /** Returns the services of the current process. */
    getServices: () => device,
    async synchronizeWithFault(fault: Fault, concurrentActions: ConcurrentActions) {
      if (fault.kind === 'kill') {
        await killDuringRun(fault.stepIndex);
      } else {
        device.backend.setTransport(createFaultyTransport(fault, concurrentActions));
        await device.sync.synchronize();
      }
      device.backend.setTransport(null);
    },
    close: () => sqlite.close(),
  };
}
