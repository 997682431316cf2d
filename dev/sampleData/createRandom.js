import { v4 as createUuid } from 'uuid';

// The Park-Miller generator.
const MULTIPLIER = 48_271;
const MODULUS = 2 ** 31 - 1;

const UUID_BYTE_COUNT = 16;

/** Returns a generator whose values depend only on `seed`, a positive integer. */
export function createRandom(seed) {
  let state = seed;

  function getFraction() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  const getInteger = (min, max) => min + Math.floor(getFraction() * (max - min + 1));

  return {
    getFraction,
    getInteger,
    getBoolean: (probability) => getFraction() < probability,
    /** Earlier elements are more frequent, as words and tags are. */
    pickElement: (values) => values[Math.floor(getFraction() ** 2 * values.length)],
    createId: () =>
      createUuid({ random: new Uint8Array(UUID_BYTE_COUNT).map(() => getInteger(0, 255)) }),
  };
}
