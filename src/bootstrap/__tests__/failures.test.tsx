import { screen } from '@testing-library/react-native';

import { buildHabit } from '../../../test/support/builders';
import {
  advanceTime,
  createScreenDevice,
  launchApp,
  renderApp,
} from '../../../test/support/renderApp';
import * as todayRows from '../../features/today/todayRows';

afterEach(() => jest.restoreAllMocks());

describe('a database from a newer release', () => {
  async function launchOnNewerDatabase() {
    const device = await createScreenDevice();
    device.billing.setOwnership('yearly');
    device.database.exec('PRAGMA user_version = 99');
    return launchApp(device);
  }

  test('shows an error that names the cause', async () => {
    await launchOnNewerDatabase();
    expect(screen.getByText("Your habits couldn't be opened")).toBeOnTheScreen();
    expect(screen.getByText(/schema version 99/)).toBeOnTheScreen();
  });

  test('opens on Retry once the cause is gone', async () => {
    const { user, device } = await launchOnNewerDatabase();
    device.database.exec('PRAGMA user_version = 0');
    await user.press(screen.getByText('Retry'));
    expect(await screen.findByText('No habits yet')).toBeOnTheScreen();
  });
});

describe('a crash while rendering', () => {
  function renderCrashingApp() {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    jest.spyOn(todayRows, 'buildTodayRows').mockImplementation(() => {
      throw new Error('Simulated render failure');
    });
    return renderApp({ habits: [buildHabit({ name: 'Water' })] });
  }

  test('still lets the user export a backup', async () => {
    const { user, device } = await renderCrashingApp();
    await user.press(screen.getByText('Export a backup'));
    await advanceTime(100);
    const exportFile = JSON.parse(Buffer.from(device.files.sharedFiles[0].bytes).toString());
    expect(exportFile.habits).toMatchObject([{ name: 'Water' }]);
  });

  test('returns to Today on Retry', async () => {
    const { user } = await renderCrashingApp();
    jest.mocked(todayRows.buildTodayRows).mockRestore();
    await user.press(screen.getByText('Retry'));
    expect(await screen.findByText('Water')).toBeOnTheScreen();
  });
});
