// The widgets use the scheme `fieldnotescapture`, because other apps also register `app`.
const APP_LINK_PATTERN = /^(?:fieldnotescapture|app):\/{2,3}([^?#]*?)\/?(?:\?([^#]*))?(?:#.*)?$/;
const FILE_LINK_PATTERN = /^(file|content):\/\//i;

/**
 * Classifies a URL that opened the app: `{ type: 'capture', mode }`, `{ type: 'newActivity' }`,
 * `{ type: 'file' }` or `{ type: 'unknown' }`.
 */
export function parseLink(url) {
  if (FILE_LINK_PATTERN.test(url)) {
    return { type: 'file' };
  }
  const [, path, query] = APP_LINK_PATTERN.exec(url.trim().toLowerCase()) ?? [];
  if (path === 'capture') {
    const mode = new URLSearchParams(query).get('mode') === 'camera' ? 'camera' : 'compose';
    return { type: 'capture', mode };
  }
  return { type: path === 'activities/new' ? 'newActivity' : 'unknown' };
}
