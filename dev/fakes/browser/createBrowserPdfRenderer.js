import { createFakePdfRenderer } from '../shared/createFakePdfRenderer';

async function requestPdf(request) {
  const response = await fetch('/render-pdf', { method: 'POST', body: JSON.stringify(request) });
  if (!response.ok) {
    throw new Error(
      `POST /render-pdf failed: status=${response.status}, body=${await response.text()}`,
    );
  }
  return new Uint8Array(await response.arrayBuffer());
}

export function createBrowserPdfRenderer(fileSystem) {
  return createFakePdfRenderer(fileSystem, requestPdf);
}
