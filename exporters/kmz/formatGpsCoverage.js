import { formatCount } from '../../utils/formatCount';
import { listCardItems, listLocatedCards } from '../geoFields';
import { buildKmzVolumes } from './buildKmzVolumes';

/** Returns the caption of the mapping toggles: "8 of 10 cards have GPS · 2 volumes". */
export async function formatGpsCoverage(document) {
  const cards = listCardItems(document);
  const locatedCount = listLocatedCards(document).length;
  const volumes = formatCount((await buildKmzVolumes(document)).length, 'volume');
  return `${locatedCount} of ${cards.length} cards have GPS · ${volumes}`;
}
