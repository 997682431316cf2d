/* global require */

/** Returns an empty JSZip archive. The inline require keeps jszip out of the app's launch. */
export function createZip() {
  const JSZip = require('jszip');
  return new JSZip();
}
