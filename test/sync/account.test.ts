import { createFakeCloudIdentity } from '../../dev/cloud/fakeCloudIdentity';
import { createSyncDevice, synchronizeInOrder } from './syncDevice';
import {
  createFailingTransport,
  createMemoryEnvironment,
  createSyncedPair,
} from './memoryEnvironment';

const IDLE = { kind: 'idle' };

function buildOffStatus(reason: string) {
  return { kind: 'off', reason };
}

/** Android before the user has chosen a Google account. */
function createUnauthorizedIdentity(isDeclining = false) {
  return createFakeCloudIdentity({ isAuthorized: false, isDeclining });
}

describe('first link', () => {
  it('is off without a Firebase project', async () => {
    const device = await createSyncDevice({ backend: null, now: Date.now() });
    await device.sync.synchronize();
    expect(device.getStatus()).toEqual(buildOffStatus('notConfigured'));
  });

  it('never prompts a user who has no entitlement', async () => {
    const device = await createMemoryEnvironment().addDevice({ ownership: 'none' });
    const requestToken = jest.spyOn(device.cloudIdentity, 'requestToken');

    await device.sync.synchronize();

    expect(requestToken).not.toHaveBeenCalled();
    expect(device.getStatus()).toEqual(buildOffStatus('notEntitled'));
  });

  it('waits for the foreground', async () => {
    const device = await createMemoryEnvironment().addDevice();
    device.lifecycle.setStatus('background');
    await device.sync.synchronize();
    expect(await device.backend.restoreSession()).toBeNull();

    device.lifecycle.setStatus('active');
    await device.sync.synchronize();
    expect(device.getStatus()).toEqual(IDLE);
  });

  it('looks for an authorised account only once', async () => {
    const { addDevice, restartDevice } = createMemoryEnvironment();
    const device = await addDevice({ cloudIdentity: createUnauthorizedIdentity() });
    const requestToken = jest.spyOn(device.cloudIdentity, 'requestToken');

    await device.sync.synchronize();
    await (await restartDevice(device)).sync.synchronize();

    expect(requestToken.mock.calls).toEqual([['automatic']]);
    expect(device.getStatus()).toEqual(buildOffStatus('notAuthorized'));
  });

  it.each([
    ['chooses an account', false, IDLE],
    ['closes the chooser', true, buildOffStatus('notAuthorized')],
  ])('follows the opt-in when the user %s', async (_, isDeclining, expectedStatus) => {
    const cloudIdentity = createUnauthorizedIdentity(isDeclining);
    const device = await createMemoryEnvironment().addDevice({ cloudIdentity });
    await device.sync.synchronize();

    await device.sync.enable();
    await device.sync.synchronize();

    expect(device.getStatus()).toEqual(expectedStatus);
  });

  it('is not repeated after a restart', async () => {
    const { phone, restartDevice } = await createSyncedPair();
    const requestToken = jest.spyOn(phone.cloudIdentity, 'requestToken');

    const restartedPhone = await restartDevice(phone);
    await restartedPhone.sync.synchronize();

    expect(requestToken).not.toHaveBeenCalled();
    expect(restartedPhone.getStatus()).toEqual(IDLE);
  });
});

describe('platform account', () => {
  it('is off and keeps data local while signed out, and resumes after signing in', async () => {
    const { phone, habitId, listCloudFields } = await createSyncedPair();
    phone.cloudIdentity.state.setState({ accountName: null });
    await phone.setValue(habitId, 2);
    await phone.sync.synchronize();
    expect(phone.getStatus()).toEqual(buildOffStatus('signedOut'));
    expect(listCloudFields('entries')).toEqual([]);

    phone.cloudIdentity.state.setState({ accountName: 'first' });
    await phone.sync.synchronize();
    expect(listCloudFields('entries')).toMatchObject([{ value: 2 }]);
  });

  it('uploads nothing to either account after a change', async () => {
    const { phone, habitId, cloud } = await createSyncedPair();
    phone.cloudIdentity.state.setState({ accountName: 'second' });
    await phone.setValue(habitId, 2);
    cloud.usage.writeCount = 0;

    await phone.sync.disable();
    await phone.sync.enable();
    await phone.sync.synchronize();

    expect(phone.getStatus()).toEqual(buildOffStatus('accountChanged'));
    expect(cloud.usage.writeCount).toBe(0);
  });

  it('uploads everything to the new account once the user agrees', async () => {
    const { phone, cloud } = await createSyncedPair();
    phone.cloudIdentity.state.setState({ accountName: 'second' });

    await phone.sync.linkAccount();
    await phone.sync.synchronize();

    const { habits, reminders } = cloud.getAccount('second').collections;
    expect([habits.listAll().length, reminders.listAll().length]).toEqual([1, 1]);
    expect(phone.getStatus()).toEqual(IDLE);
  });
});

describe('switch', () => {
  it('stays off across a restart', async () => {
    const { phone, restartDevice } = await createSyncedPair();
    await phone.sync.disable();
    expect((await restartDevice(phone)).getStatus()).toEqual(buildOffStatus('switchedOff'));
  });

  it('stops a run before its upload', async () => {
    const { phone, habitId, listCloudFields } = await createSyncedPair();
    await phone.setValue(habitId, 2);
    phone.backend.setTransport(async (name, send) => {
      if (name === 'getPage') await phone.sync.disable();
      return send();
    });

    await phone.sync.synchronize();

    expect(listCloudFields('entries')).toEqual([]);
  });
});

describe('Delete cloud data', () => {
  it('empties the cloud and keeps the local records', async () => {
    const { phone, listCloudFields } = await createSyncedPair();

    expect(await phone.sync.deleteCloudData()).toBe(true);
    await phone.sync.synchronize();

    expect(listCloudFields('habits')).toEqual([]);
    expect(phone.listHabitNames()).toEqual(['Water']);
    expect(phone.getStatus()).toEqual(buildOffStatus('cloudDataDeleted'));
  });

  it('is not undone by a second device, also after that restarts', async () => {
    const { phone, tablet, habitId, cloud, restartDevice } = await createSyncedPair();
    await phone.sync.deleteCloudData();
    await tablet.setValue(habitId, 2);
    cloud.usage.writeCount = 0;

    await tablet.sync.synchronize();
    const restartedTablet = await restartDevice(tablet);
    await restartedTablet.sync.synchronize();

    expect(cloud.usage.writeCount).toBe(0);
    expect(restartedTablet.getStatus()).toEqual(buildOffStatus('sessionEnded'));
  });

  it('works on a new install without an entitlement', async () => {
    const { addDevice, listCloudFields } = await createSyncedPair();
    await (await addDevice({ ownership: 'expired' })).sync.deleteCloudData();
    expect(listCloudFields('habits')).toEqual([]);
  });

  it('changes nothing while offline', async () => {
    const { phone } = await createSyncedPair();
    phone.network.setOnline(false);
    await expect(phone.sync.deleteCloudData()).rejects.toMatchObject({ code: 'offline' });
    expect(phone.getStatus()).toEqual(IDLE);
  });

  it('leaves sync off after a failure, and uploads everything when it is switched on', async () => {
    const { phone, account, listCloudFields } = await createSyncedPair();
    phone.backend.setTransport(createFailingTransport('deleteAccount', 'unavailable'));
    await expect(phone.sync.deleteCloudData()).rejects.toMatchObject({ code: 'unavailable' });
    expect(phone.getStatus()).toEqual(buildOffStatus('switchedOff'));
    account.collections.habits.removeWhere(() => true);

    await phone.sync.enable();
    await phone.sync.synchronize();

    expect(listCloudFields('habits')).toHaveLength(1);
  });
});

describe('Restore on Android', () => {
  it.each([true, false])('honours isGrandfathered = %s of the account', async (isGrandfathered) => {
    const { addDevice, account } = await createSyncedPair();
    account.isGrandfathered = isGrandfathered;
    const cloudIdentity = createUnauthorizedIdentity();
    const device = await addDevice({ platform: 'android', ownership: 'none', cloudIdentity });

    await device.sync.restoreCloudEntitlement();
    await synchronizeInOrder(device);

    expect(device.entitlement.state.getState().isEntitled).toBe(isGrandfathered);
    expect(device.listHabitNames()).toEqual(isGrandfathered ? ['Water'] : []);
  });

  it('does not switch sync on after "Delete cloud data"', async () => {
    const { phone } = await createSyncedPair();
    await phone.sync.deleteCloudData();
    await phone.sync.restoreCloudEntitlement();
    expect(phone.getStatus()).toEqual(buildOffStatus('cloudDataDeleted'));
  });
});
