import type { FakeNotifier } from '../../../test/fakes/fakeNotifier';
import { navigateTo } from '../../browser/appDriver';
import type { Scene } from '../scene';

type Permissions = Partial<ReturnType<FakeNotifier['state']['getState']>>;

function createScene(name: string, permissions: Permissions, seed?: Scene['seed']): Scene {
  return {
    name: `notifications-${name}`,
    seed,
    async open(page) {
      await page.evaluate((permissions) => {
        yeartileDev.standIns.notifier.state.setState(permissions);
        return yeartileDev.services.reminders.reconcile();
      }, permissions);
      await navigateTo(page, 'NotificationSettings');
    },
  };
}

export const scenes: Scene[] = [
  createScene('on', { permissionStatus: 'granted' }, 'realisticYear'),
  createScene('off', { permissionStatus: 'denied' }, 'realisticYear'),
  createScene(
    'inexact',
    { permissionStatus: 'granted', exactAlarmStatus: 'denied' },
    'realisticYear',
  ),
  createScene('empty', {}),
];
