import { PDFDocument, PDFName, PDFRawStream } from '@cantoo/pdf-lib';
import JSZip from 'jszip';
import {
  ARROW_PHOTOS,
  ARROW_TAIL,
  MAX_TIP_DISTANCE,
  measureTipDistance,
} from '../../dev/testing/arrowPhotos';
import { readPdfText } from '../../dev/testing/readPdfText';
import { createPlainPhoto, readPixels } from '../../dev/testing/readPixels';
import { expect, test } from './fixtures';
import {
  downloadExport,
  downloadSharedFile,
  openTab,
  pressButton,
  pressDestructiveButton,
  selectCard,
} from './steps';

const CARD_TEXT = 'North wall';
const CAPTION = 'Crack above the lintel';

async function chooseFiles(page, buttonName, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(files);
}

/** Opens a new card with ARROW_PHOTOS, and the first of them in the viewer. */
async function openViewer(page) {
  await page.goto('/');
  await pressButton(page, 'New card');
  await page.getByLabel('Card text').fill(CARD_TEXT);
  const buffers = await Promise.all(ARROW_PHOTOS.map(createPlainPhoto));
  const files = buffers.map((buffer, index) => ({
    name: `${index}.jpg`,
    mimeType: 'image/jpeg',
    buffer,
  }));
  await chooseFiles(page, 'Library', files);
  await expect(page.locator('img[src*="thumbnail.jpg"]')).toHaveCount(ARROW_PHOTOS.length);
  await pressButton(page, 'Open photo P1');
}

async function dragAcross(page, locator, start, end) {
  await locator.hover({ force: true });
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.move(x + start.x * width, y + start.y * height);
  await page.mouse.down();
  await page.mouse.move(x + end.x * width, y + end.y * height, { steps: 5 });
  await page.mouse.up();
}

async function drawArrow(page, photo) {
  await pressButton(page, 'Mark up');
  const canvas = page.getByTestId('markup-canvas');
  await expect(canvas.locator('img')).toHaveJSProperty('naturalWidth', photo.width);
  await dragAcross(page, canvas, ARROW_TAIL, photo.target);
  await pressDestructiveButton(page, 'Done marking up');
}

/** Saves a card with an arrow on each of ARROW_PHOTOS and a caption, after a reload of its draft. */
async function captureMarkedUpCard(page) {
  await openViewer(page);
  await drawArrow(page, ARROW_PHOTOS[0]);
  await pressButton(page, 'Next photo');
  await drawArrow(page, ARROW_PHOTOS[1]);
  await page.getByLabel('Caption').fill(CAPTION);
  await page.reload();
  await pressButton(page, 'Done');
  await expect(page.getByLabel('Card text')).toBeHidden();
}

function pollTipDistanceOnScreen(page, photo) {
  const viewport = page.getByTestId('photo-viewport');
  return expect.poll(async () => measureTipDistance([await viewport.screenshot()], photo));
}

/** Returns the color of the Timeline's thumbnail inside the arrowhead of the first photo. */
async function readThumbnailColor(page) {
  const thumbnail = page.getByRole('button', { name: CARD_TEXT }).getByRole('img').last();
  const dataUrl = await thumbnail.evaluate((image) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 300, height: 400 });
    canvas.getContext('2d').drawImage(image, 0, 0);
    return canvas.toDataURL();
  });
  const { getColor } = await readPixels(Buffer.from(dataUrl.split(',')[1], 'base64'));
  return getColor(ARROW_PHOTOS[0].target.x - 0.02, ARROW_PHOTOS[0].target.y - 0.02);
}

async function readPdfPhotos(bytes) {
  const { context } = await PDFDocument.load(bytes);
  return context
    .enumerateIndirectObjects()
    .map(([, object]) => object)
    .filter((object) => object instanceof PDFRawStream)
    .filter((stream) => stream.dict.get(PDFName.of('Filter')) === PDFName.of('DCTDecode'))
    .map((stream) => stream.contents);
}

test('arrows and a caption survive a reload, and print as on screen', async ({ page }) => {
  await captureMarkedUpCard(page);

  await test.step('on screen', async () => {
    await page.getByRole('button', { name: CARD_TEXT }).click();
    await pressButton(page, 'Open photo P1');
    await pollTipDistanceOnScreen(page, ARROW_PHOTOS[0]).toBeLessThan(MAX_TIP_DISTANCE);
    await pressButton(page, 'Next photo');
    await pollTipDistanceOnScreen(page, ARROW_PHOTOS[1]).toBeLessThan(MAX_TIP_DISTANCE);
    await expect(page.getByLabel('Caption')).toHaveValue(CAPTION);
  });

  await page.reload();
  await openTab(page, 'Reports');
  await pressButton(page, 'New report');

  await test.step('in the PDF', async () => {
    const bytes = await downloadExport(page, 'PDF');
    const images = await readPdfPhotos(bytes);
    for (const photo of ARROW_PHOTOS) {
      expect(await measureTipDistance(images, photo)).toBeLessThan(MAX_TIP_DISTANCE);
    }
    expect(await readPdfText(bytes)).toContain(CAPTION);
  });

  await page.getByRole('link', { name: 'back' }).last().click();

  await test.step('in the DOCX', async () => {
    const zip = await JSZip.loadAsync(await downloadExport(page, 'DOCX'));
    const entries = zip.file(/^word\/media\//);
    const images = await Promise.all(entries.map((entry) => entry.async('nodebuffer')));
    for (const photo of ARROW_PHOTOS) {
      expect(await measureTipDistance(images, photo)).toBeLessThan(MAX_TIP_DISTANCE);
    }
    expect(await zip.file('word/document.xml').async('string')).toContain(CAPTION);
  });
});

test('an arrow can be removed on a second phone after a packet', async ({ page, secondPage }) => {
  await captureMarkedUpCard(page);
  await selectCard(page, CARD_TEXT);
  await pressButton(page, 'Share packet');
  const packetPath = await downloadSharedFile(page, 'Share');
  await secondPage.goto('/');
  await openTab(secondPage, 'Settings');
  await chooseFiles(secondPage, /^Import packet/, packetPath);
  await pressButton(secondPage, 'Import all');
  await pressButton(secondPage, 'Open Timeline');
  await expect.poll(() => readThumbnailColor(secondPage)).toBe('red');

  await secondPage.getByRole('button', { name: CARD_TEXT }).click();
  await pressButton(secondPage, 'Open photo P1');
  await pressButton(secondPage, 'Mark up');
  await pressDestructiveButton(secondPage, 'Clear');
  await pressDestructiveButton(secondPage, 'Done marking up');
  await pressDestructiveButton(secondPage, 'Close');
  await pressButton(secondPage, 'Done');

  await expect.poll(() => readThumbnailColor(secondPage)).toBe(ARROW_PHOTOS[0].color);
});

test('a swipe opens the next photo', async ({ page }) => {
  await openViewer(page);
  const viewport = page.getByTestId('photo-viewport');
  await expect(viewport.getByRole('img', { name: 'Photo P1' })).toBeVisible();

  await dragAcross(page, viewport, { x: 0.95, y: 0.5 }, { x: 0.05, y: 0.5 });

  await expect(page.getByRole('heading', { name: 'Photo P2' })).toBeVisible();
});

test('a double tap zooms the photo, which stays zoomed while a caption is typed', async ({
  page,
}) => {
  await openViewer(page);
  await pressButton(page, 'Next photo');
  const viewport = page.getByTestId('photo-viewport');
  const image = viewport.getByRole('img', { name: 'Photo P2' });
  await expect(image).toBeInViewport();

  await viewport.dblclick();

  await expect.poll(async () => (await image.boundingBox()).width).toBeGreaterThan(1500);
  await page.getByLabel('Caption').pressSequentially('Crack', { delay: 50 });
  expect((await image.boundingBox()).width).toBeGreaterThan(1500);
});
