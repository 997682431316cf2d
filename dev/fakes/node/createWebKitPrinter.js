import { execFile } from 'node:child_process';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const SCRIPT_PATH = path.join(__dirname, 'webKitPrinterProcess.js');

const ENVIRONMENT = {
  GTK_PRINT_BACKENDS: 'file',
  // GTK translates the printer's name.
  LC_ALL: 'C.UTF-8',
  LANGUAGE: '',
  // There is no accessibility bus and no GPU.
  NO_AT_BRIDGE: '1',
  WEBKIT_DISABLE_COMPOSITING_MODE: '1',
};

/**
 * Prints HTML to PDF bytes in WebKitGTK, which lays out pages with the same engine as iOS. It needs
 * Linux with gjs, xvfb-run and the WebKit2 4.1 typelib.
 */
export function createWebKitPrinter() {
  // Each job has its own process, so there is nothing to dispose of.
  return { printHtml, dispose: async () => {} };
}

async function printHtml({ html, widthPt, heightPt, marginsPt }) {
  const directory = await fs.mkdtemp(path.join(os.tmpdir(), 'field-notes-webkit-'));
  const htmlPath = path.join(directory, 'input.html');
  const pdfPath = path.join(directory, 'output.pdf');
  const request = JSON.stringify({ htmlPath, pdfPath, widthPt, heightPt, marginsPt });
  try {
    await fs.writeFile(htmlPath, html);
    await promisify(execFile)('xvfb-run', ['--auto-servernum', 'gjs', SCRIPT_PATH, request], {
      env: { ...process.env, ...ENVIRONMENT },
    });
    return new Uint8Array(await fs.readFile(pdfPath));
  } finally {
    await fs.rm(directory, { recursive: true });
  }
}
