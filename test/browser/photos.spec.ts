import type { Page } from '@playwright/test';

import {
  clickButton,
  expect,
  fillField,
  getAlert,
  getButton,
  openApp,
  reloadApp,
  test,
} from './support/app';
import { openBird } from './support/birds';
import { pickFile } from './support/files';

const EXIF_SEGMENT = Buffer.from(
  [
    'ffe10040457869660000', // APP1 marker, length and "Exif".
    '4d4d002a000000080002', // TIFF header, and a directory of two tags.
    '011200030000000100060000', // Orientation: rotate 90° clockwise.
    '88250004000000010000002600000000', // The offset of the GPS directory.
    '000100010002000000024e00000000000000', // GPSLatitudeRef: N.
  ].join(''),
  'hex',
);

/** Creates a JPEG as a phone held upright writes it: 2,000 by 1,500, rotated by its Exif data. */
async function createCameraJpeg(page: Page) {
  const dataUrl = await page.evaluate(() =>
    Object.assign(document.createElement('canvas'), { width: 2_000, height: 1_500 }).toDataURL(
      'image/jpeg',
    ),
  );
  const jpeg = Buffer.from(dataUrl.split(',')[1], 'base64');
  return Buffer.concat([jpeg.subarray(0, 2), EXIF_SEGMENT, jpeg.subarray(2)]);
}

async function pickJpeg(page: Page, buttonName: string, buffer: Buffer) {
  await pickFile(page, buttonName, { name: 'hen.jpg', mimeType: 'image/jpeg', buffer });
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await clickButton(page, 'Add your first hen');
});

test('a library photo is upright and downsized after a reload', async ({ page }) => {
  await fillField(page, 'Name', 'Hazel');
  await pickJpeg(page, 'Choose photo', await createCameraJpeg(page));
  await expect(getButton(page, 'Remove photo')).toBeVisible();
  await clickButton(page, 'Save');
  await expect(page.getByTestId('day-total')).toBeVisible();
  await reloadApp(page);
  await openBird(page, 'Hazel');
  const photo = page.getByRole('img', { name: 'Photo of Hazel' });
  await expect(photo).toHaveJSProperty('naturalWidth', 960);
  await expect(photo).toHaveJSProperty('naturalHeight', 1_280);
});

test('a camera photo is stored without its GPS tags', async ({ page }) => {
  await pickJpeg(page, 'Take photo', await createCameraJpeg(page));
  const storedContent = await page
    .getByRole('img', { name: 'The chosen photo' })
    .evaluate(async (image: HTMLImageElement) => (await fetch(image.src)).text());
  expect(storedContent).toContain('JFIF');
  expect(storedContent).not.toContain('Exif');
});

test('a file that is not a picture shows an error beside the field', async ({ page }) => {
  await pickJpeg(page, 'Choose photo', Buffer.from('not a picture'));
  await expect(getAlert(page)).toContainText('couldn’t be added');
});
