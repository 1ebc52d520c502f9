import { createNodeDevice, type NodeDevice } from '../../dev/node/createNodeDevice';
import { runPeriodicWork } from '../../src/bootstrap/runPeriodicWork';
import { createHabit } from '../../src/services/records/habitCommands';
import { writeCheckInFile } from '../../src/services/widgets/checkInFiles';
import { CHECK_IN_ACTION } from '../../src/widgets/widgetKinds';
import { createWidgetTaskHandler } from '../../src/widgets/widgetTaskHandler';
import { buildDraft, TODAY } from '../support/builders';
import { buildCheckIn } from './snapshotBuilders';

let device: NodeDevice;
let habitId: string;

/** Leaves a closed app that syncs, with one habit and a reminder due later today. */
beforeEach(async () => {
  device = await createNodeDevice({ hasCloud: true, timeZone: 'UTC' });
  device.billing.setOwnership('yearly');
  device.notifier.state.setState({ permissionStatus: 'granted' });
  await runPeriodicWork(device.services);
  habitId = await device.services.records.execute(createHabit(buildDraft(), ['20:00']));
  await device.services.flushSideEffects();
  device.lifecycle.setStatus('background');
  device.restart();
});

afterEach(() => device.services.stop());

function tapAndroidWidget() {
  const screenInfo = { screenHeightDp: 844, screenWidthDp: 390, density: 3, densityDpi: 480 };
  return createWidgetTaskHandler(device.services)({
    widgetInfo: { widgetName: 'HabitWidget', widgetId: 1, width: 170, height: 170, screenInfo },
    widgetAction: 'WIDGET_CLICK',
    clickAction: CHECK_IN_ACTION,
    clickActionData: { habitId, action: 'add', displayedDate: TODAY },
    renderWidget: jest.fn(),
  });
}

async function tapIosWidgetThenRunBackgroundTask() {
  await writeCheckInFile(device.widgetBridge.inbox, buildCheckIn(habitId));
  await runPeriodicWork(device.services);
}

function getNextReminderDate() {
  const [notification] = device.notifier.getScheduled();
  return notification && new Date(notification.instant).toISOString().slice(0, 10);
}

describe.each([
  ["Android's widget task", tapAndroidWidget],
  ["iOS's background task", tapIosWidgetThenRunBackgroundTask],
])('by the end of %s, a check-in', (_, checkIn) => {
  it('is uploaded', async () => {
    await checkIn();
    const documents = device.memoryCloud.getAccount('first').collections.entries.listAll();
    expect(documents).toMatchObject([{ fields: { habitId, date: TODAY, value: 1 } }]);
  });

  it("has cancelled today's reminder", async () => {
    expect(getNextReminderDate()).toBe(TODAY);
    await checkIn();
    expect(getNextReminderDate()).toBe('2027-01-15');
  });
});
