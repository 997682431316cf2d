// The child process of createChromiumPrinter.js. It replies to each request with { bytes } or
// { errorMessage }, and exits when its parent disconnects.
const { chromium } = require('@playwright/test');
const { getChromiumLaunchOptions } = require('./getChromiumLaunchOptions');

const POINTS_PER_INCH = 72;

let browserPromise;

function formatInches(lengthPt) {
  return `${lengthPt / POINTS_PER_INCH}in`;
}

async function printHtml({ html, widthPt, heightPt, marginsPt }) {
  browserPromise ??= chromium.launch(getChromiumLaunchOptions());
  const browser = await browserPromise;
  const page = await browser.newPage({ offline: true });
  try {
    // The page's URL is about:blank, from which Chromium loads no file:// resource.
    await page.route('**/*', (route) => route.abort());
    await page.setContent(html, { timeout: 0 });
    return await page.pdf({
      width: formatInches(widthPt),
      height: formatInches(heightPt),
      margin: {
        top: formatInches(marginsPt.top),
        right: formatInches(marginsPt.right),
        bottom: formatInches(marginsPt.bottom),
        left: formatInches(marginsPt.left),
      },
    });
  } finally {
    await page.close();
  }
}

process.on('message', async (request) => {
  const reply = await printHtml(request).then(
    (bytes) => ({ bytes }),
    (error) => ({ errorMessage: error.message }),
  );
  process.send(reply);
});

// Playwright terminates Chromium and deletes its profile directory on exit.
process.on('disconnect', () => process.exit());
