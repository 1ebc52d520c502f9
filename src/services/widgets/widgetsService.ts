import { debounce, omit } from 'es-toolkit';
import * as z from 'zod/mini';
import { createStore } from 'zustand/vanilla';

import type { Database } from '../../db/database';
import { createTaskQueue } from '../../db/taskQueue';
import { type DayIndex, MINUTES_PER_HOUR, toDayIndex } from '../../domain/calendar';
import { toInstant } from '../../domain/localTime';
import type { Settings } from '../../domain/settings';
import type { EntitlementService } from '../billing/entitlementService';
import type { CalendarService } from '../calendar/calendarService';
import { combineUnsubscribes, type Observable } from '../core/observable';
import type { AppLifecycle, Clock, ReportError } from '../core/platform';
import { createSerialTask } from '../core/serialTask';
import type { Service } from '../core/service';
import { createStoredValue } from '../core/storedValue';
import type { HabitsService } from '../habits/habitsService';
import type { LocalizationService } from '../localization/localizationService';
import { applyExternalCheckIn } from '../records/dayCommands';
import type { RecordsService } from '../records/recordsService';
import { CHECK_IN_PULL_TIMEOUT_MILLISECONDS } from '../sync/syncError';
import { buildWidgetSnapshot } from './buildWidgetSnapshot';
import {
  type CheckInFile,
  hasCheckInFile,
  readCheckInFiles,
  writeCheckInFile,
} from './checkInFiles';
import { getTapAmount, type WidgetTap } from './habitDayDisplay';
import type { WidgetBridge, WidgetSelections, WidgetUpdate } from './widgetBridge';
import { resolveWidgetContent } from './widgetContent';

const REFRESH_DELAY_MILLISECONDS = 500;

export interface WidgetsService extends Service {
  /** What the widgets show; null until the first refresh. */
  state: Observable<WidgetUpdate | null>;
  /** Redraws the widgets from the current habits, settings and entitlement. */
  refresh(): Promise<void>;
  /** Records each pending check-in exactly once, and redraws the widgets if there was any. */
  importCheckIns(): Promise<void>;
  /** Handles a tap on an Android widget's button. Without entitlement it only redraws. */
  checkIn(tap: WidgetTap): Promise<void>;
  /** Stores the habits of an Android widget. With no `habitIds` it shows the first that are due. */
  selectHabits(widgetId: number, habitIds: readonly string[]): Promise<void>;
}

export interface WidgetsDependencies {
  widgetBridge: WidgetBridge;
  database: Database;
  clock: Clock;
  lifecycle: AppLifecycle;
  settings: { state: Observable<Settings> };
  localization: Pick<LocalizationService, 'state'>;
  calendar: Pick<CalendarService, 'readToday'>;
  records: RecordsService;
  habits: Pick<HabitsService, 'state'>;
  entitlement: Pick<EntitlementService, 'state'>;
  /** Fetches other devices' changes, giving up after the timeout. It never rejects. */
  pullLatest(timeoutMilliseconds: number): Promise<void>;
  createId(): string;
  reportError: ReportError;
}

export function createWidgetsService(dependencies: WidgetsDependencies): WidgetsService {
  const { widgetBridge, lifecycle, settings, localization, records, habits, entitlement } =
    dependencies;
  const { calendar, clock, reportError } = dependencies;
  const { inbox } = widgetBridge;
  const state = createStore<WidgetUpdate | null>(() => null);
  const selections = createStoredValue<WidgetSelections>(dependencies.database, {
    key: 'widgetSelections',
    schema: z.record(z.string(), z.array(z.string())),
    defaultValue: {},
  });
  // Kept after a file is deleted, since the extension may have read the file just before.
  const appliedCheckInIds = new Set<string>();
  // Queues every read and change of the inbox, so that a snapshot's values and ids always agree.
  const runExclusive = createTaskQueue();

  function getMillisecondsUntil(day: DayIndex): number {
    const minuteOfDay = settings.state.getState().dayStartHour * MINUTES_PER_HOUR;
    return toInstant({ day, minuteOfDay }, clock.getTimeZone()) - clock.getNow();
  }

  async function buildUpdate(): Promise<WidgetUpdate> {
    const checkIns = (await readCheckInFiles(inbox, reportError)).map((file) => file.checkIn);
    for (const { id } of checkIns) {
      const isApplied = await records.read(({ appliedCheckIns }) => appliedCheckIns.has(id));
      if (isApplied) appliedCheckInIds.add(id);
    }
    const today = calendar.readToday();
    const snapshot = buildWidgetSnapshot({
      habits: habits.state.getState(),
      settings: settings.state.getState(),
      localization: localization.state.getState(),
      entitlement: entitlement.state.getState(),
      appliedCheckInIds: [...appliedCheckInIds],
    });
    const content = snapshot.access.isEntitled
      ? resolveWidgetContent(snapshot, checkIns, today)
      : null;
    return {
      snapshot,
      content,
      selections: selections.state.getState(),
      validMilliseconds: getMillisecondsUntil(today + 1),
    };
  }

  async function publishUpdate() {
    const update = await buildUpdate();
    state.setState(update, true);
    await widgetBridge.publish(update);
  }

  const refresh = createSerialTask(() => runExclusive(publishUpdate));

  /** The order matters: a file is deleted only once a published snapshot includes its value. */
  async function recordCheckInFiles() {
    const recordedFiles: CheckInFile[] = [];
    for (const file of await readCheckInFiles(inbox, reportError)) {
      const { id, habitId, date, increment } = file.checkIn;
      await records
        .execute(applyExternalCheckIn({ id, habitId, day: toDayIndex(date), increment }))
        .then(() => recordedFiles.push(file), reportError);
    }
    await publishUpdate();
    for (const { fileName } of recordedFiles) await inbox.deleteFile(fileName);
  }

  const importCheckIns = createSerialTask(async () => {
    if ((await inbox.listFileNames()).length === 0) return;
    // An increment must add to another device's newer value instead of replacing it.
    await dependencies.pullLatest(CHECK_IN_PULL_TIMEOUT_MILLISECONDS);
    await runExclusive(recordCheckInFiles);
  });

  async function saveTap(tap: WidgetTap) {
    const { content } = await buildUpdate();
    const habitDay = content?.habitDays.find(({ habit }) => habit.id === tap.habitId);
    const increment = habitDay === undefined ? 0 : getTapAmount(habitDay, tap);
    const id = tap.tapId ?? dependencies.createId();
    // A retried task can find its first attempt's file, whose date and increment still apply.
    if (habitDay === undefined || increment === 0 || (await hasCheckInFile(inbox, id))) return;
    await writeCheckInFile(inbox, {
      id,
      habitId: tap.habitId,
      date: habitDay.date,
      increment,
      createdAt: clock.getNow(),
    });
  }

  async function checkIn(tap: WidgetTap) {
    await runExclusive(() => saveTap(tap));
    // Shows the tap at once, since the import first waits for the network.
    await refresh();
    await importCheckIns();
  }

  async function selectHabits(widgetId: number, habitIds: readonly string[]) {
    await selections.update((stored) =>
      habitIds.length > 0
        ? { ...stored, [widgetId]: [...habitIds] }
        : omit(stored, [`${widgetId}`]),
    );
    await refresh();
  }

  function watch() {
    const refreshNow = () => void refresh().catch(reportError);
    const importAndRefresh = () => void importCheckIns().then(refresh).catch(reportError);
    const refreshSoon = debounce(refreshNow, REFRESH_DELAY_MILLISECONDS);
    // Timers stop in the background, which is when the widgets come into view.
    const handleChange = () =>
      lifecycle.getStatus() === 'background' ? refreshNow() : refreshSoon();

    importAndRefresh();
    return combineUnsubscribes(
      ...[habits, settings, localization, entitlement].map((source) =>
        source.state.subscribe(handleChange),
      ),
      lifecycle.subscribe((status) =>
        status === 'active' ? importAndRefresh() : refreshSoon.flush(),
      ),
      refreshSoon.cancel,
    );
  }

  return {
    state,
    load: selections.load,
    watch,
    refresh,
    importCheckIns,
    checkIn,
    selectHabits,
  };
}
