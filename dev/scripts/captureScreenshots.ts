import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { type Browser, chromium } from '@playwright/test';

import { createLocalization } from '../../src/i18n/localization';
import { openApp } from '../browser/appDriver';
import { buildPreview, findChromium, servePreview } from '../browser/preview';
import type { Scene } from '../screenshots/scene';
import { ROOT_DIRECTORY } from './environment';

const SCENE_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/screenshots/scenes');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const ANIMATION_MILLISECONDS = 600;

const DEVICES = {
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
};

const { values: options, positionals: namePrefixes } = parseArgs({
  allowPositionals: true,
  options: {
    device: { type: 'string', default: 'phone' },
    locale: { type: 'string', default: 'en-GB' },
    'long-names': { type: 'boolean', default: false },
    'skip-build': { type: 'boolean', default: false },
  },
});

async function loadScenes(): Promise<Scene[]> {
  const modules = await Promise.all(
    readdirSync(SCENE_DIRECTORY).map(
      (fileName) => import(path.join(SCENE_DIRECTORY, fileName)) as Promise<{ scenes: Scene[] }>,
    ),
  );
  const isRequested = ({ name }: Scene) =>
    namePrefixes.length === 0 || namePrefixes.some((prefix) => name.startsWith(prefix));
  return modules.flatMap(({ scenes }) => scenes).filter(isRequested);
}

async function captureScene(browser: Browser, url: string, scene: Scene): Promise<void> {
  const { locale, device } = options;
  const { viewport, insets } = DEVICES[device as keyof typeof DEVICES];
  const page = await browser.newPage({
    viewport,
    locale,
    timezoneId: 'Europe/London',
    deviceScaleFactor: 2,
  });
  page.on('pageerror', (error) => console.error(`${scene.name}: ${error.message}`));
  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type())) {
      console.error(`${scene.name}: ${message.text()}`);
    }
  });
  try {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    const hasLongNames = options['long-names'] && scene.seed === 'realisticYear';
    await openApp(page, url, hasLongNames ? { ...scene, seed: 'longNames' } : scene);
    await page.addStyleTag({ content: '[data-testid=dev-menu-handle] { opacity: 0 }' });
    const { t } = createLocalization({
      languageTags: [locale],
      uses24HourClock: true,
      firstWeekday: 1,
    });
    await scene.open?.(page, t);

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_MILLISECONDS);
      const fileName = `${scene.name}-${colorScheme}.png`;
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${device}-${locale}`, fileName) });
    }
    console.log(scene.name);
  } finally {
    await page.close();
  }
}

async function captureScreenshots(): Promise<void> {
  if (!(options.device in DEVICES)) {
    throw new Error(`--device is "${options.device}"; expected ${Object.keys(DEVICES).join(', ')}`);
  }
  if (!options['skip-build']) buildPreview();
  const server = await servePreview();
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const scene of await loadScenes()) {
    await captureScene(browser, server.url, scene).catch((error: unknown) => {
      console.error(`${scene.name} failed:`, error);
      process.exitCode = 1;
    });
  }
  await browser.close();
  server.stop();
}

void captureScreenshots();
