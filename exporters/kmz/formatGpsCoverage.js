import { formatCount } from '../../utils/formatCount';
import { listCardItems } from '../geoFields';
import { buildKmzVolumes } from './buildKmzVolumes';

/** Returns the caption of the mapping toggles: "8 of 10 cards have GPS · 2 volumes". */
export function formatGpsCoverage(document) {
  const cards = listCardItems(document);
  const locatedCount = cards.filter((card) => card.location).length;
  const volumes = formatCount(buildKmzVolumes(document).length, 'volume');
  return `${locatedCount} of ${cards.length} cards have GPS · ${volumes}`;
}
