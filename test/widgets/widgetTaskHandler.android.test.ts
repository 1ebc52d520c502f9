import { NativeModules } from 'react-native';

import { scheduleWidgetUpdate } from '../../modules/widget-alarm';
import { deleteHabit } from '../../src/services/records/habitCommands';
import { COLOURS } from '../../src/theme/tokens';
import type { WidgetName } from '../../src/widgets/widgetKinds';
import { TODAY } from '../support/builders';
import { createAndroidLauncher } from './androidLauncher';
import { WATER } from './snapshotBuilders';

jest.mock('../../modules/widget-alarm');
jest.mock('react-native-android-widget', () => {
  jest.requireActual('react-native').NativeModules.AndroidWidget = {};
  return jest.requireActual('react-native-android-widget');
});

const TOMORROW = '2027-01-15';
const ADD_WATER = 'Add 1 to Water';

type Options = Parameters<typeof createAndroidLauncher>[2];
type Draft = Parameters<Awaited<ReturnType<typeof createAndroidLauncher>>['addHabit']>[0];

async function placeWidget(widgetName: WidgetName, draft: Draft, options?: Options) {
  const launcher = await createAndroidLauncher(NativeModules.AndroidWidget, widgetName, options);
  const habitId = await launcher.addHabit(draft);
  await launcher.sendAction('WIDGET_ADDED');
  return { ...launcher, habitId };
}

describe('drawing', () => {
  it("shows the habit's name and progress", async () => {
    const widget = await placeWidget('HabitWidget', WATER);
    expect(widget.getTexts()).toEqual(['Water', '0/8 glasses', '+1']);
  });

  it("omits a quit habit's unit, which does not fit beside its two buttons", async () => {
    const draft = {
      name: 'Coffee',
      mode: 'quit',
      goalType: 'count',
      target: 3,
      unit: 'cups',
    } as const;
    const widget = await placeWidget('HabitWidget', draft);
    await widget.tap('Record a slip for Coffee');
    expect(widget.getTexts()).toContain('1, under 3');
  });

  it('gives the launcher a light and a dark version', async () => {
    const { light, dark } = (await placeWidget('HabitListWidget', WATER)).getTrees();
    expect(light.props.backgroundColor).toBe(COLOURS.light.card);
    expect(dark.props.backgroundColor).toBe(COLOURS.dark.card);
  });

  it("links a row to the habit's screen", async () => {
    const widget = await placeWidget('HabitListWidget', WATER);
    expect(widget.getProps('Water, 0/8 glasses').clickActionData).toEqual({
      uri: `yeartile://habit/${widget.habitId}`,
    });
  });

  it('shows a message when the chosen habit is deleted', async () => {
    const widget = await placeWidget('HabitWidget', WATER);
    await widget.addHabit();
    await widget.widgets.selectHabits(widget.widgetId, [widget.habitId]);
    await widget.records.execute(deleteHabit(widget.habitId));
    await widget.sendAction('WIDGET_UPDATE');
    expect(widget.getTexts()).toEqual(['This habit is no longer here']);
  });

  it('deletes the selection of a removed widget', async () => {
    const widget = await placeWidget('HabitWidget', WATER);
    await widget.widgets.selectHabits(widget.widgetId, [widget.habitId]);
    await widget.sendAction('WIDGET_DELETED');
    expect(widget.widgets.state.getState()?.selections).toEqual({});
  });

  it('holds no habit name while the app lock is on', async () => {
    const widget = await placeWidget('HabitListWidget', WATER);
    await widget.settings.update((settings) => ({ ...settings, isAppLockEnabled: true }));
    await widget.sendAction('WIDGET_UPDATE');
    expect(JSON.stringify(widget.getTrees())).not.toContain('Water');
  });
});

describe('a tap', () => {
  it('is recorded and drawn', async () => {
    const widget = await placeWidget('HabitWidget', WATER);
    await widget.tap(ADD_WATER);
    expect(await widget.readValue(widget.habitId)).toBe(1);
    expect(widget.getTexts()).toContain('1/8 glasses');
  });

  it('is drawn before the pull has finished', async () => {
    const widget = await placeWidget('HabitWidget', WATER);
    let textsDuringPull: string[] = [];
    widget.pullLatest.mockImplementation(async () => void (textsDuringPull = widget.getTexts()));
    await widget.tap(ADD_WATER);
    expect(textsDuringPull).toContain('1/8 glasses');
  });

  it('has reached the open app when sync and reminders are flushed', async () => {
    const widget = await placeWidget('HabitWidget', {});
    let streakAtFlush = 0;
    widget.flushSideEffects.mockImplementation(async () => {
      streakAtFlush = widget.getSummary(widget.habitId).streaks.current;
    });
    await widget.tap('Mark Meditate done');
    expect(streakAtFlush).toBe(1);
  });

  it('repeated eight times at once gives 8', async () => {
    const widget = await placeWidget('HabitWidget', WATER);
    await Promise.all(Array.from({ length: 8 }, () => widget.tap(ADD_WATER)));
    expect(await widget.readValue(widget.habitId)).toBe(8);
  });

  it('counts once when Android retries its task', async () => {
    const widget = await placeWidget('HabitWidget', WATER);
    const click = widget.createClick(ADD_WATER);
    await widget.sendAction('WIDGET_CLICK', click);
    await widget.sendAction('WIDGET_CLICK', click);
    expect(await widget.readValue(widget.habitId)).toBe(1);
  });

  it('keeps its day when a task that stopped before the import is retried a day later', async () => {
    const widget = await placeWidget('HabitWidget', WATER);
    const click = widget.createClick(ADD_WATER);
    widget.pullLatest.mockRejectedValueOnce(new Error('The task was stopped'));
    await expect(widget.sendAction('WIDGET_CLICK', click)).rejects.toThrow('stopped');
    widget.clock.setNow(`${TOMORROW}T00:10:00Z`);
    await widget.sendAction('WIDGET_CLICK', click);
    expect(await widget.readValue(widget.habitId, TODAY)).toBe(1);
    expect(await widget.readValue(widget.habitId, TOMORROW)).toBe(0);
  });

  it('on Undo takes a slip back', async () => {
    const widget = await placeWidget('HabitWidget', { name: 'Smoking', mode: 'quit' });
    await widget.tap('Record a slip for Smoking');
    await widget.tap('Undo the last slip for Smoking');
    expect(widget.getTexts()).toEqual(['Smoking', 'On track', 'Slipped']);
  });
});

describe('past midnight', () => {
  it('an update is scheduled for the moment at which the next day starts', async () => {
    const widget = await placeWidget('HabitWidget', WATER, { now: `${TODAY}T23:00:00Z` });
    await widget.settings.update((settings) => ({ ...settings, dayStartHour: 3 }));
    await widget.sendAction('WIDGET_UPDATE');
    expect(scheduleWidgetUpdate).toHaveBeenLastCalledWith(4 * 60 * 60 * 1000);
  });

  it("the update clears yesterday's progress", async () => {
    const widget = await placeWidget('HabitWidget', WATER);
    await widget.tap(ADD_WATER);
    widget.clock.setNow(`${TOMORROW}T00:10:00Z`);
    await widget.sendAction('WIDGET_UPDATE');
    expect(widget.getTexts()).toContain('0/8 glasses');
  });

  it('the update resets the ring', async () => {
    const widget = await placeWidget('RingWidget', {});
    await widget.widgets.checkIn({ habitId: widget.habitId, action: 'add', displayedDate: TODAY });
    expect(widget.getTexts()).toEqual(['1/1']);
    widget.clock.setNow(`${TOMORROW}T00:10:00Z`);
    await widget.sendAction('WIDGET_UPDATE');
    expect(widget.getTexts()).toEqual(['0/1']);
  });

  it('a tap on a widget not yet redrawn records the current day and shows it', async () => {
    const widget = await placeWidget('HabitWidget', WATER);
    await widget.tap(ADD_WATER);
    await widget.tap(ADD_WATER);
    widget.clock.setNow(`${TOMORROW}T00:30:00Z`);
    await widget.tap(ADD_WATER);
    expect(await widget.readValue(widget.habitId, TODAY)).toBe(2);
    expect(await widget.readValue(widget.habitId, TOMORROW)).toBe(1);
    expect(widget.getTexts()).toContain('1/8 glasses');
  });

  it('a tap before "Day starts at" records the previous day', async () => {
    const widget = await placeWidget('HabitWidget', WATER);
    await widget.settings.update((settings) => ({ ...settings, dayStartHour: 3 }));
    widget.clock.setNow(`${TOMORROW}T00:30:00Z`);
    await widget.tap(ADD_WATER);
    expect(await widget.readValue(widget.habitId, TODAY)).toBe(1);
  });
});

describe('with the app closed beyond the paid period', () => {
  const LATER_DATE = '2027-03-01';

  async function placeSubscribedWidget({ isCancelled }: { isCancelled: boolean }) {
    const widget = await placeWidget('HabitWidget', WATER, { ownership: 'monthly' });
    if (isCancelled) widget.billing.cancelSubscription();
    widget.clock.setNow(`${LATER_DATE}T12:00:00Z`);
    return widget;
  }

  it('a lapsed subscription gives "Open the app"', async () => {
    const widget = await placeSubscribedWidget({ isCancelled: true });
    await widget.sendAction('WIDGET_UPDATE');
    expect(widget.getTexts()).toEqual(['Open the app']);
  });

  it('a lapsed subscription refuses a tap on a widget not yet redrawn', async () => {
    const widget = await placeSubscribedWidget({ isCancelled: true });
    await widget.tap(ADD_WATER);
    expect(await widget.readValue(widget.habitId, LATER_DATE)).toBe(0);
    expect(widget.getTexts()).toEqual(['Open the app']);
  });

  it('a renewed subscription keeps the widget working', async () => {
    const widget = await placeSubscribedWidget({ isCancelled: false });
    await widget.tap(ADD_WATER);
    expect(widget.getTexts()).toContain('1/8 glasses');
  });
});
