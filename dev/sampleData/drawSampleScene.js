import { SCENE_DEFINITIONS } from './sceneParts';
import { SCENES } from './scenes';

const SCENE_NAMES = Object.keys(SCENES);

/** Returns a linear congruential generator of integers from `min` to `max`, inclusive. */
function createRandomSource(seed) {
  // The multiplication gives consecutive seeds unrelated first values.
  let state = Math.imul(seed, 0x9e3779b1);
  return function getRandom(min, max) {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return min + Math.floor((state / 2 ** 32) * (max - min + 1));
  };
}

/**
 * Returns the SVG text of a site photo. The integer `seed` varies its details and framing, and
 * selects the scene unless `sceneName`, a key of SCENES, is given.
 */
export function drawSampleScene({ seed, sceneName, width, height }) {
  const getRandom = createRandomSource(seed);
  const drawScene = SCENES[sceneName ?? SCENE_NAMES.at(seed % SCENE_NAMES.length)];
  const scene = drawScene(getRandom);
  // The view box is smaller than the scene, so that rotation exposes no edge.
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
    viewBox="40 40 920 920" preserveAspectRatio="xMidYMid slice">
    ${SCENE_DEFINITIONS}
    <g transform="rotate(${getRandom(-300, 300) / 100} 500 500)">${scene}</g>
    <rect width="1000" height="1000" fill="url(#lighting)"/>
  </svg>`;
}
