import { execFileSync } from 'node:child_process';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { createNodePdfRenderer, RENDERER_NAMES } from '../../dev/fakes/node/createNodePdfRenderer';
import { listElements, parseXml } from '../../dev/testing/parseXml';
import { exportReport } from '../../services/reports/exportReport';
import { runWithoutWarning } from './programs';

// With its own profile, the conversion also works while the user has LibreOffice open.
const PROFILE_URL = pathToFileURL(
  path.join(os.tmpdir(), `field-notes-libreoffice-${process.env.JEST_WORKER_ID}`),
);

export const PDF_OUTPUTS = RENDERER_NAMES.map((rendererName) => ({
  name: `PDF from ${rendererName}`,
  format: 'pdf',
  rendererName,
}));

export const OUTPUTS = [...PDF_OUTPUTS, { name: 'DOCX in LibreOffice', format: 'docx' }];

/**
 * Exports `reportId` as one of OUTPUTS, and reads its pages with poppler.
 * Returns `{ pdfPath, byteCount, text, pages }`. A page has its `text`, `width` and `height`, and
 * the boxes of its `images` and `textBoxes`, in points from its top left corner.
 */
export async function exportAndReadPages(runtime, reportId, { format, rendererName }) {
  const pdfRenderer = createNodePdfRenderer(runtime.fileSystem, rendererName);
  const result = exportReport({ ...runtime, pdfRenderer }, { reportId, format });
  const [{ uri, byteCount }] = (await result.finally(pdfRenderer.dispose)).files;
  const pdfPath = format === 'docx' ? convertToPdf(fileURLToPath(uri)) : fileURLToPath(uri);
  const text = runWithoutWarning('pdftotext', [pdfPath, '-']);
  const pageTexts = text.split('\f');
  const xml = runWithoutWarning('pdftohtml', ['-xml', '-q', '-zoom', '1', '-stdout', pdfPath]);
  const pages = listElements(parseXml(xml), 'page').map((page, index) => ({
    ...readBox(page),
    text: pageTexts[index],
    images: listElements(page, 'image').map((image) => ({
      ...readBox(image),
      path: image.getAttribute('src'),
    })),
    textBoxes: listElements(page, 'text').map(readBox),
  }));
  return { pdfPath, byteCount, text, pages };
}

/** Returns the photo ID under each image of `pages`. */
export function listPhotoIds(pages) {
  return pages.flatMap((page) => page.images.map((image) => findPhotoId(page, image)));
}

/** Returns the ID that starts the nearest text under `image`. A frame can be wider than its photo. */
export function findPhotoId({ textBoxes }, image) {
  return textBoxes
    .filter((box) => box.left < image.left + 3 && Math.abs(box.top - image.bottom) < 10)
    .sort((left, right) => right.left - left.left)
    .map((box) => box.text.match(/^C\d+-P\d+/)?.[0])
    .find(Boolean);
}

function convertToPdf(docxPath) {
  const args = [
    `-env:UserInstallation=${PROFILE_URL}`,
    '--headless',
    '--convert-to',
    'pdf',
    docxPath,
  ];
  execFileSync('soffice', args, { cwd: path.dirname(docxPath), stdio: 'pipe' });
  return docxPath.replace(/docx$/, 'pdf');
}

function readBox(element) {
  const [left, top, width, height] = ['left', 'top', 'width', 'height'].map((name) =>
    Number(element.getAttribute(name)),
  );
  return {
    left,
    top,
    width,
    height,
    right: left + width,
    bottom: top + height,
    text: element.textContent.trim(),
  };
}
