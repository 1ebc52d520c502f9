import { render, screen, userEvent } from '@testing-library/react-native';

import { LocalizationContext } from '../../src/i18n/LocalizationContext';
import { createLocalization } from '../../src/i18n/localization';
import { ThemeProvider } from '../../src/theme/ThemeProvider';
import { WidgetConfigurationScreen } from '../../src/widgets/WidgetConfigurationScreen';
import type { WidgetName } from '../../src/widgets/widgetKinds';
import { ENGLISH_LOCALE } from './snapshotBuilders';
import { createWidgetDevice } from './widgetDevice';

const WIDGET_ID = 7;
const localization = createLocalization(ENGLISH_LOCALE);

async function createDevice(names: string[], options?: Parameters<typeof createWidgetDevice>[0]) {
  const device = await createWidgetDevice(options);
  const habitIds: string[] = [];
  for (const name of names) habitIds.push(await device.addHabit({ name }));
  const setResult = jest.fn();

  async function openScreen(widgetName: WidgetName) {
    const widgetInfo = { widgetName, widgetId: WIDGET_ID };
    render(
      <LocalizationContext value={localization}>
        <ThemeProvider scheme="light">
          <WidgetConfigurationScreen {...{ widgetInfo, setResult }} widgets={device.widgets} />
        </ThemeProvider>
      </LocalizationContext>,
    );
    await screen.findByRole('button', { name: 'Save', disabled: false });
  }

  /** Returns the names of the stored choice, as the next launch reads it. */
  async function readChosenNames() {
    const { widgets } = await createWidgetDevice({ sqlite: device.sqlite });
    await widgets.refresh();
    const chosenIds = widgets.state.getState()?.selections[WIDGET_ID] ?? [];
    return chosenIds.map((habitId) => names[habitIds.indexOf(habitId)]);
  }

  return { ...device, habitIds, setResult, openScreen, readChosenNames };
}

async function pressInOrder(...texts: string[]) {
  for (const text of texts) await userEvent.press(screen.getByText(text));
}

it('stores one habit for the small widget and confirms the placement', async () => {
  const device = await createDevice(['Water', 'Read']);
  await device.openScreen('HabitWidget');
  await pressInOrder('Water', 'Read', 'Save');
  expect(await device.readChosenNames()).toEqual(['Read']);
  expect(device.setResult).toHaveBeenCalledWith('ok');
});

it('stores the last four habits for the medium widget, in the order chosen', async () => {
  const device = await createDevice(['A', 'B', 'C', 'D', 'E']);
  await device.openScreen('HabitListWidget');
  await pressInOrder('E', 'D', 'C', 'B', 'A', 'Save');
  expect(await device.readChosenNames()).toEqual(['D', 'C', 'B', 'A']);
});

it('clears the choice with Automatic', async () => {
  const device = await createDevice(['Water']);
  await device.widgets.selectHabits(WIDGET_ID, device.habitIds);
  await device.openScreen('HabitWidget');
  await pressInOrder('Automatic', 'Save');
  expect(await device.readChosenNames()).toEqual([]);
});

it('shows a failed save and stays open', async () => {
  const device = await createDevice(['Water']);
  await device.openScreen('HabitWidget');
  jest.spyOn(device.database, 'transact').mockRejectedValueOnce(new Error('disk full'));
  await pressInOrder('Water', 'Save');
  expect(await screen.findByText(localization.t('common.saveFailed'))).toBeOnTheScreen();
  expect(device.setResult).not.toHaveBeenCalled();
});

it('names no habit while the app lock is on', async () => {
  const device = await createDevice(['Water']);
  await device.settings.update((settings) => ({ ...settings, isAppLockEnabled: true }));
  await device.openScreen('HabitWidget');
  expect(screen.getByText('Habit 1')).toBeOnTheScreen();
  expect(screen.queryByText('Water')).toBeNull();
});

it('lists no habit without entitlement', async () => {
  const device = await createDevice(['Water'], { ownership: 'none' });
  await device.openScreen('HabitWidget');
  expect(screen.getByText('Open the app')).toBeOnTheScreen();
  expect(screen.queryByText('Water')).toBeNull();
});
