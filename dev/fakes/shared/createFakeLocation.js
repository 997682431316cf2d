const SAMPLE_FIX = {
  lat: 43.0735,
  lon: -89.3838,
  accuracyM: 4.5,
  altitudeM: 271.2,
  altitudeDatum: 'msl',
};

/** Fields missing from a fix default to SAMPLE_FIX, and `timestampMs` to the current time. */
export function createFakeLocation() {
  const watches = new Set();
  let hasAccess = true;
  let defaultFix = SAMPLE_FIX;

  function deliverFix(watch, fix) {
    if (hasAccess && watches.has(watch)) {
      watch.onFix({ ...SAMPLE_FIX, timestampMs: Date.now(), ...fix });
    }
  }

  return {
    requestAccess: async () => hasAccess,
    watchPosition(onFix) {
      const watch = { onFix };
      watches.add(watch);
      if (defaultFix) {
        // A promise callback also runs under fake timers.
        Promise.resolve(defaultFix).then((fix) => deliverFix(watch, fix));
      }
      return () => {
        watches.delete(watch);
      };
    },

    // Test controls
    setAccess(isGranted) {
      hasAccess = isGranted;
    },
    /** Sets the fix that each new watch receives. With null, a watch waits for emitFix. */
    setDefaultFix(fix) {
      defaultFix = fix;
    },
    emitFix(fix) {
      [...watches].forEach((watch) => deliverFix(watch, fix));
    },
    getWatchCount: () => watches.size,
  };
}
