import { test as baseTest, expect } from '@playwright/test';

function isExternalUrl({ hostname }) {
  // data: and blob: URLs have no hostname.
  return hostname !== 'localhost' && hostname !== '';
}

/**
 * Returns an array that collects the console errors, page errors and external requests of the
 * browser `context`. External requests are also blocked.
 */
async function collectViolations(context) {
  const violations = [];
  context.on('console', (message) => {
    if (message.type() === 'error') {
      violations.push(`Console error: ${message.text()}`);
    }
  });
  context.on('weberror', (webError) => violations.push(`Page error: ${webError.error().stack}`));
  await context.route(isExternalUrl, (route) => {
    violations.push(`External request: ${route.request().url()}`);
    return route.abort();
  });
  await context.routeWebSocket(isExternalUrl, (socket) => {
    violations.push(`External WebSocket: ${socket.url()}`);
    return socket.close();
  });
  return violations;
}

/** Fails on any console error, page error or request that leaves localhost. */
export const test = baseTest.extend({
  async context({ context }, use) {
    const violations = await collectViolations(context);
    await use(context);
    expect(violations).toEqual([]);
  },

  /** A page in a second browser profile, which acts as another phone. */
  async secondPage({ browser }, use) {
    const context = await browser.newContext();
    const violations = await collectViolations(context);
    await use(await context.newPage());
    await context.close();
    expect(violations).toEqual([]);
  },
});

export { expect };
