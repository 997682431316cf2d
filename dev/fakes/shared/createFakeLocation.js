const SAMPLE_FIX = {
  lat: 43.0735,
  lon: -89.3838,
  accuracyM: 4.5,
  altitudeM: 271.2,
  altitudeDatum: 'msl',
};
const APPROXIMATE_FIELDS = { accuracyM: 3000, altitudeM: null, altitudeDatum: null };
const FIX_INTERVALS_MS = { precise: 1000, approximate: 15 * 60_000 };

/**
 * A watch receives the default fix at an interval, once it has run for the first-fix delay. Fields
 * missing from a fix default to SAMPLE_FIX, and `timestampMs` to the current time plus the skew.
 */
export function createFakeLocation() {
  const watches = new Set();
  let access = 'precise';
  let promptResult = null;
  let defaultFix = SAMPLE_FIX;
  let firstFixDelayMs = 0;
  let timestampSkewMs = 0;

  function deliverFix(watch, fix) {
    const accuracy = access === 'approximate' && APPROXIMATE_FIELDS;
    if (access !== 'none' && watches.has(watch)) {
      watch.onFix({
        ...SAMPLE_FIX,
        timestampMs: Date.now() + timestampSkewMs,
        ...fix,
        ...accuracy,
      });
    }
  }

  function deliverDefaultFix(watch) {
    if (defaultFix && Date.now() - watch.startedAtMs >= firstFixDelayMs) {
      deliverFix(watch, defaultFix);
    }
  }

  return {
    getAccess: async () => access,
    async requestAccess() {
      access = promptResult ?? access;
      return access;
    },
    watchPosition(onFix, onError) {
      if (access === 'none') {
        throw new Error('watchPosition requires the location permission: access=none');
      }
      const watch = { onFix, onError, startedAtMs: Date.now() };
      const timer = setInterval(() => deliverDefaultFix(watch), FIX_INTERVALS_MS[access]);
      watches.add(watch);
      // A promise callback also runs under fake timers.
      Promise.resolve(watch).then(deliverDefaultFix);
      return () => {
        clearInterval(timer);
        watches.delete(watch);
      };
    },

    // Test controls
    /** `nextAccess` is 'precise', 'approximate' or 'none'. A prompt changes it to `nextPromptResult`. */
    setAccess(nextAccess, nextPromptResult = null) {
      access = nextAccess;
      promptResult = nextPromptResult;
    },
    /** Running watches receive `fix` at once. With null, a watch waits for emitFix. */
    setDefaultFix(fix) {
      defaultFix = fix;
      [...watches].forEach(deliverDefaultFix);
    },
    setFirstFixDelay(delayMs) {
      firstFixDelayMs = delayMs;
    },
    setTimestampSkew(skewMs) {
      timestampSkewMs = skewMs;
    },
    emitFix(fix) {
      [...watches].forEach((watch) => deliverFix(watch, fix));
    },
    emitError(error) {
      [...watches].forEach((watch) => watch.onError(error));
    },
    getWatchCount: () => watches.size,
  };
}
