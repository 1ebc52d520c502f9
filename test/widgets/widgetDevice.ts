import { randomUUID } from 'node:crypto';

import { createFakeBilling, type Ownership } from '../../dev/billing/fakeBilling';
import { createFakeWidgetBridge } from '../../dev/widgets/fakeWidgetBridge';
import type { HabitDraft } from '../../src/domain/records';
import { createEntitlementService } from '../../src/services/billing/entitlementService';
import { createLocalizationService } from '../../src/services/localization/localizationService';
import { createHabit } from '../../src/services/records/habitCommands';
import type { WidgetBridge } from '../../src/services/widgets/widgetBridge';
import { createWidgetsService } from '../../src/services/widgets/widgetsService';
import { buildDraft, TODAY } from '../support/builders';
import { createCoreServices } from '../support/createCoreServices';
import { ENGLISH_LOCALE } from './snapshotBuilders';

type CoreServicesOptions = NonNullable<Parameters<typeof createCoreServices>[0]>;

interface WidgetDeviceOptions extends CoreServicesOptions {
  widgetBridge?: WidgetBridge;
  ownership?: Ownership;
}

/** Builds and loads the widgets service and the real services under it, on real SQLite. */
export async function createWidgetDevice(options: WidgetDeviceOptions = {}) {
  const { widgetBridge = createFakeWidgetBridge(), ownership = 'lifetime' } = options;
  const core = await createCoreServices(options);
  const { clock, lifecycle, records } = core;
  const reportError = jest.fn();
  const pullLatest = jest.fn(async () => {});
  const billing = createFakeBilling({ clock });
  billing.setOwnership(ownership);
  const entitlement = createEntitlementService({
    ...core,
    billing,
    reportError,
    platform: 'android',
  });
  const widgets = createWidgetsService({
    ...core,
    localization: createLocalizationService({ lifecycle, getDeviceLocale: () => ENGLISH_LOCALE }),
    widgetBridge,
    entitlement,
    pullLatest,
    createId: randomUUID,
    reportError,
  });
  await entitlement.load?.();
  await entitlement.refresh();
  await widgets.load?.();

  function addHabit(overrides: Partial<HabitDraft> = {}) {
    return records.execute(createHabit(buildDraft(overrides), []));
  }

  async function readValue(habitId: string, date = TODAY) {
    const entry = await records.read(({ entries }) => entries.find({ habitId, date }));
    return entry?.value ?? 0;
  }

  return { ...core, widgets, entitlement, billing, pullLatest, reportError, addHabit, readValue };
}
