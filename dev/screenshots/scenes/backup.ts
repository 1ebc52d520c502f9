import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';
import { strToU8, zipSync } from 'fflate';
import type { TFunction } from 'i18next';

import { toDayIndex, toLocalDate } from '../../../src/domain/calendar';
import type { ImportProgress } from '../../../src/services/backup/backupService';
import { navigateTo } from '../../browser/appDriver';
import type { Scene } from '../scene';
import { pressButton } from '../sceneSteps';

const LAST_DAY = toDayIndex('2027-01-13');

function buildCheckmarks(getValue: (daysAgo: number) => string | number): Uint8Array {
  const lines = range(300).map(
    (daysAgo) => `${toLocalDate(LAST_DAY - daysAgo)},${getValue(daysAgo)},`,
  );
  return strToU8(['Date,Value,Notes', ...lines].join('\n'));
}

const LOOP_ZIP = zipSync({
  'Habits.csv': strToU8(
    [
      'Position,Name,Type,Question,Description,FrequencyNumerator,FrequencyDenominator,Color,Unit,Target Type,Target Value,Archived?',
      '001,Walk,NUMERICAL,,,1,1,#00897B,steps,AT_LEAST,8000,false',
      '002,Gym,YES_NO,Did you train today?,,1,2,#F57C00,,,,false',
      '003,Coffee,NUMERICAL,,,1,1,#8E24AA,cups,AT_MOST,2,false',
    ].join('\n'),
  ),
  '001 Walk/Checkmarks.csv': buildCheckmarks((daysAgo) =>
    daysAgo % 13 > 10 ? 4_205_000 : 9_132_000,
  ),
  '002 Gym/Checkmarks.csv': buildCheckmarks((daysAgo) => (daysAgo % 5 < 3 ? 'YES_MANUAL' : 'NO')),
  '003 Coffee/Checkmarks.csv': buildCheckmarks((daysAgo) => (daysAgo % 17 === 9 ? 4000 : 1000)),
});

async function chooseFile(page: Page, t: TFunction, content: string | Uint8Array = LOOP_ZIP) {
  await navigateTo(page, 'Import');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, t('backup.import.choose')),
  ]);
  const name = typeof content === 'string' ? 'habits.csv' : 'Loop Habits CSV 2027-01-14.zip';
  await chooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}

async function mergeLoopZip(page: Page, t: TFunction) {
  await chooseFile(page, t);
  await pressButton(page, t('backup.preview.mergeAction'));
}

async function completeImport(page: Page, t: TFunction) {
  await mergeLoopZip(page, t);
  await page.getByText(t('backup.import.done')).waitFor();
}

/** Makes a method of the backup service reject, or never settle. */
function stubService(page: Page, method: string, outcome: 'rejected' | 'pending') {
  const promise =
    outcome === 'rejected' ? "Promise.reject(new Error('disk full'))" : 'new Promise(() => {})';
  return page.evaluate(`void (yeartileDev.services.backup.${method} = () => ${promise})`);
}

async function holdImportAt(page: Page, t: TFunction, progress: ImportProgress) {
  await page.evaluate(`void (yeartileDev.services.backup.applyImport = (preview, mode, onProgress) =>
    new Promise(() => onProgress(${JSON.stringify(progress)})))`);
  await mergeLoopZip(page, t);
}

async function openSafetyBackups(page: Page, t: TFunction) {
  for (const dayOfMonth of range(10, 15)) {
    await page.evaluate(
      (localTime) => {
        yeartileDev.standIns.clock.setLocalTime(localTime);
        return yeartileDev.services.backup.takeDailyBackup();
      },
      `2027-01-${dayOfMonth}T08:${dayOfMonth * 3}`,
    );
  }
  await completeImport(page, t);
  await pressButton(page, t('common.done'));
  await navigateTo(page, 'SafetyBackups');
}

const STEPS_BY_NAME: Record<string, Scene['open']> = {
  export: (page) => navigateTo(page, 'Export'),
  async 'export-failed'(page, t) {
    await stubService(page, 'exportBackup', 'rejected');
    await navigateTo(page, 'Export');
    await pressButton(page, t('backup.export.backupAction'));
  },
  'import-chooser': (page) => navigateTo(page, 'Import'),
  async 'import-reading'(page, t) {
    await stubService(page, 'previewImport', 'pending');
    await chooseFile(page, t);
  },
  'import-preview': (page, t) => chooseFile(page, t),
  async 'import-adjustments'(page, t) {
    await chooseFile(page, t);
    await page.getByText(t('backup.preview.modeHeading')).hover();
    await page.mouse.wheel(0, 400);
  },
  async 'import-confirm'(page, t) {
    await chooseFile(page, t);
    await page.getByRole('radio', { name: t('backup.preview.replaceHint') }).click();
    await pressButton(page, t('backup.preview.replaceAction'));
  },
  'import-safety-backup': (page, t) => holdImportAt(page, t, { stage: 'safetyBackup' }),
  'import-progress': (page, t) => holdImportAt(page, t, { stage: 'saving', share: 0.62 }),
  'import-done': completeImport,
  async 'import-nothing-new'(page, t) {
    await completeImport(page, t);
    await pressButton(page, t('common.done'));
    await mergeLoopZip(page, t);
    await page.getByText(t('backup.import.nothingNew')).waitFor();
  },
  async 'import-failed'(page, t) {
    await stubService(page, 'applyImport', 'rejected');
    await mergeLoopZip(page, t);
  },
  'import-unreadable': (page, t) => chooseFile(page, t, 'date,habit\n2027-02-30,Run'),
  'import-date-order': (page, t) => chooseFile(page, t, 'date,habit\n03/04/2026,Run'),
  'import-no-habits': (page, t) => chooseFile(page, t, 'date,habit'),
  'safety-list': openSafetyBackups,
  async 'safety-restore'(page, t) {
    await openSafetyBackups(page, t);
    await pressButton(page, '2027');
    await page.getByText(t('backup.preview.modeHeading')).waitFor();
  },
  async 'safety-failed'(page) {
    await stubService(page, 'listSafetyBackups', 'rejected');
    await navigateTo(page, 'SafetyBackups');
  },
};

export const scenes: Scene[] = [
  ...Object.entries(STEPS_BY_NAME).map(([name, open]): Scene => ({
    name: `backup-${name}`,
    seed: 'realisticYear',
    open,
  })),
  { name: 'backup-safety-empty', open: (page) => navigateTo(page, 'SafetyBackups') },
];
