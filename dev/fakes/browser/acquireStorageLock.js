/**
 * Makes this tab the only one that runs the app, because two tabs would overwrite each other's
 * database chunks. A tab that loses the lock navigates to public/inactive.html.
 */
export function acquireStorageLock() {
  return new Promise((resolve) => {
    function holdLock() {
      resolve();
      return new Promise(() => {});
    }
    navigator.locks
      .request('storage', { steal: true }, holdLock)
      .catch(() => window.location.replace('/inactive.html'));
  });
}
