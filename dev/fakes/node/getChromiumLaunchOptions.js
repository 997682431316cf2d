// CommonJS, because pdfRendererProcess.js runs without Babel.
const fs = require('node:fs');
const path = require('node:path');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];
const MACOS_EXECUTABLE_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function findChromiumExecutable() {
  const candidatePaths = process.env.PATH.split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .concat(MACOS_EXECUTABLE_PATHS);
  const executablePath = candidatePaths.find((candidatePath) => fs.existsSync(candidatePath));
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

/** Returns Playwright's launch options for the browser at CHROMIUM_PATH, or the installed one. */
function getChromiumLaunchOptions() {
  return {
    executablePath: process.env.CHROMIUM_PATH || findChromiumExecutable(),
    args: ['--disable-gpu', '--disable-quic'],
  };
}

module.exports = { getChromiumLaunchOptions };
