import { createRandom } from './createRandom';
import { SCENE_DEFINITIONS } from './sceneParts';
import { SCENES } from './scenes';

const SCENE_NAMES = Object.keys(SCENES);
// Gives consecutive seeds unrelated first values.
const SEED_MULTIPLIER = 1_000_003;

/**
 * Returns the SVG text of a site photo. The integer `seed` varies its details and framing, and
 * selects the scene unless `sceneName`, a key of SCENES, is given.
 */
export function drawSampleScene({ seed, sceneName, width, height }) {
  const getRandom = createRandom((seed + 1) * SEED_MULTIPLIER).getInteger;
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
