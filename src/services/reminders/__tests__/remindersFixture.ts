import { createStore } from 'zustand/vanilla';

import { createFakeNotifier } from '../../../../test/fakes/fakeNotifier';
import { buildDraft } from '../../../../test/support/builders';
import { createCoreServices } from '../../../../test/support/createCoreServices';
import { createLocalizationService } from '../../localization/localizationService';
import { createHabit } from '../../records/habitCommands';
import { createRemindersService } from '../remindersService';

/** A device on Thursday 2027-01-14 at 08:00 in London, with one count habit reminded at 15:00. */
export async function createRemindersFixture({ platform = 'ios', ...permissions } = {}) {
  const core = await createCoreServices({ now: '2027-01-14T08:00Z', timeZone: 'Europe/London' });
  const dependencies = {
    ...core,
    platform,
    notifier: createFakeNotifier({ permissionStatus: 'granted', ...permissions }),
    reportError: jest.fn(),
    pullLatest: jest.fn(async () => {}),
    localization: createLocalizationService({
      lifecycle: core.lifecycle,
      getDeviceLocale: () => ({ languageTags: ['en-GB'], uses24HourClock: true, firstWeekday: 1 }),
    }),
    entitlement: {
      state: createStore(() => ({
        isEntitled: true,
        hasRefreshedEntitlement: true,
        hasRenewingSubscription: true,
        entitlement: { status: 'pro', expiresAt: '2027-01-16T00:00:00.000Z' },
      })),
    },
  };
  const draft = buildDraft({ name: 'Water', goalType: 'count', target: 8 });
  const habitId = await core.records.execute(createHabit(draft, ['15:00']));
  return { ...dependencies, habitId, reminders: createRemindersService(dependencies) };
}
