// CommonJS, because metro.config.js runs without Babel.
const { fork } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');

/**
 * Prints HTML to PDF bytes in headless Chromium, which starts on first use. Playwright runs in a
 * child process, where Jest's fake timers and React Native presets cannot affect it.
 */
function createChromiumPrinter() {
  let child = null;
  let resolveReply = null;

  function startProcess() {
    child = fork(path.join(__dirname, 'pdfRendererProcess.js'), {
      execArgv: [],
      serialization: 'advanced',
    });
    child.on('message', (reply) => resolveReply(reply));
    child.on('exit', (exitCode) => {
      child = null;
      resolveReply?.({ errorMessage: `The renderer process exited: exitCode=${exitCode}` });
    });
  }

  return {
    /** Call this again only after the previous call has settled. */
    async printHtml({ html, widthPt, heightPt, marginsPt }) {
      if (!child) {
        startProcess();
      }
      child.ref();
      child.send({ html, widthPt, heightPt, marginsPt });
      const { bytes, errorMessage } = await new Promise((resolve) => {
        resolveReply = resolve;
      });
      resolveReply = null;
      // An idle child process must not keep this process alive.
      child?.unref();
      child?.channel?.unref();
      if (errorMessage) {
        throw new Error(errorMessage);
      }
      return bytes;
    },

    async dispose() {
      if (child?.connected) {
        child.ref();
        child.disconnect();
        await once(child, 'exit');
      }
    },
  };
}

module.exports = { createChromiumPrinter };
