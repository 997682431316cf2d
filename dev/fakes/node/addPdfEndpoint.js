// CommonJS, because metro.config.js runs without Babel.
const { json } = require('node:stream/consumers');
const { createChromiumPrinter } = require('./createChromiumPrinter');

/** Returns `middleware` extended with POST /render-pdf, which createBrowserPdfRenderer calls. */
function addPdfEndpoint(middleware) {
  // Each browser profile is a separate phone, so simultaneous requests get separate printers.
  const idlePrinters = [];

  async function sendPdf(request, response) {
    const printer = idlePrinters.pop() ?? createChromiumPrinter();
    try {
      const bytes = await printer.printHtml(await json(request));
      response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(bytes);
    } catch (error) {
      response.writeHead(500, { 'Content-Type': 'text/plain' }).end(error.message);
    } finally {
      idlePrinters.push(printer);
    }
  }

  return (request, response, next) =>
    request.method === 'POST' && request.url === '/render-pdf'
      ? sendPdf(request, response)
      : middleware(request, response, next);
}

module.exports = { addPdfEndpoint };
