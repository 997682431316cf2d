import { isCoarseFix } from '../../models/location/location';
import { groupByKey } from '../../utils/groupByKey';
import { sumBy } from '../../utils/sumBy';

/** Returns one site for each subgroup of the card items `cards` with a device fix that is not coarse. */
export function listSites(cards) {
  const measuredCards = cards.filter(
    (card) =>
      card.subgroupId !== null &&
      card.location?.gpsSource === 'device' &&
      !isCoarseFix(card.location),
  );
  const cardsBySubgroupId = groupByKey(measuredCards, (card) => card.subgroupId);
  return Array.from(cardsBySubgroupId.values(), (siteCards) => {
    const [{ groupName, subgroupId, subgroupName }] = siteCards;
    const location = getCentroid(siteCards.map((card) => card.location));
    return { groupName, subgroupId, subgroupName, fixCount: siteCards.length, location };
  });
}

function getCentroid(points) {
  // Longitudes are averaged relative to one point, so that a site can span the antimeridian.
  const originLon = points[0].lon;
  const lonOffset = sumBy(points, ({ lon }) => wrapLongitude(lon - originLon)) / points.length;
  return {
    lat: sumBy(points, ({ lat }) => lat) / points.length,
    lon: wrapLongitude(originLon + lonOffset),
  };
}

function wrapLongitude(degrees) {
  return Math.abs(degrees) > 180 ? degrees - Math.sign(degrees) * 360 : degrees;
}
