import path from 'node:path';

import { chromium } from '@playwright/test';

import { openApp } from '../browser/appDriver';
import { buildPreview, findChromium, servePreview } from '../browser/preview';
import { ROOT_DIRECTORY } from '../scripts/environment';
import { openWidgetGallery } from './galleryDriver';

// Writes the images of Android's widget picker from the dev menu's gallery.

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets/widgets');
const PREVIEW_NAMES = ['habit', 'habit-list', 'ring'];

/** Leaves only the widgets visible, so that their rounded corners are transparent. */
const ISOLATING_STYLE = `
  * { visibility: hidden !important }
  html, body { background: none !important }
  [data-testid=widget-gallery] * { visibility: visible !important }
`;

async function capturePickerPreviews(): Promise<void> {
  buildPreview();
  const server = await servePreview();
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({
      viewport: { width: 390, height: 844 },
      deviceScaleFactor: 3,
    });
    await openApp(page, server.url, { seed: 'realisticYear' });
    await openWidgetGallery(page);
    for (const name of PREVIEW_NAMES) {
      await page.getByTestId(`widget-${name}`).screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
        omitBackground: true,
        style: ISOLATING_STYLE,
      });
    }
  } finally {
    await browser.close();
    server.stop();
  }
}

void capturePickerPreviews();
