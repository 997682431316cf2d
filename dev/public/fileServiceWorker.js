// Serves the files that fakes/browser/createBrowserFileSystem.js stores, so <img> can load their URIs.

function waitForResult(request) {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

async function createFileResponse(uri) {
  const connection = await waitForResult(indexedDB.open('files'));
  const blob = await waitForResult(
    connection.transaction('entries').objectStore('entries').get(uri),
  );
  connection.close();
  // A missing file gives an empty body: the image fails without a console error, as on a phone.
  return new Response(blob, { headers: { 'Cache-Control': 'no-store' } });
}

self.addEventListener('install', () => self.skipWaiting());

self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
  if (event.request.url.startsWith(`${self.origin}/files/`)) {
    // As on a phone, a query string is not part of a file's path.
    event.respondWith(createFileResponse(event.request.url.split('?')[0]));
  }
});
