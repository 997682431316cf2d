import { getUtf8ByteCount } from '../../utils/getUtf8ByteCount';
import { mapWithYields } from '../../utils/mapWithYields';
import { MAX_VOLUME_BYTE_COUNT, splitIntoVolumes } from '../../utils/splitIntoVolumes';
import { getZipByteCount, getZipEntriesByteCount } from '../../utils/writeZip';
import { listLocatedCards } from '../geoFields';
import { formatVolumeName } from '../writeZipVolumes';
import { getImagePath, getThumbnailPath } from './renderBalloon';
import { renderKml, renderPlacemark } from './renderKml';

/** Returns the zip entries of each self-contained volume; none if no card has a location. */
export async function buildKmzVolumes(document, signal) {
  const { title, labels } = document;
  const cards = listLocatedCards(document);
  const longestName = formatVolumeName(title, cards.length - 1, cards.length);
  const maxByteCount = MAX_VOLUME_BYTE_COUNT - getZipByteCount(buildEntries(longestName, []));

  function buildPlacemark(card) {
    const xml = renderPlacemark(card, labels);
    const placemark = attachImages(xml, card, 'full');
    return placemark.byteCount <= maxByteCount ? placemark : attachImages(xml, card, 'report');
  }

  const placemarks = await mapWithYields(cards, buildPlacemark, signal);
  return splitIntoVolumes(placemarks, maxByteCount).map((volume, index, volumes) =>
    buildEntries(formatVolumeName(title, index, volumes.length), volume),
  );
}

function attachImages(xml, card, rendition) {
  const entries = card.photos
    .filter((photo) => photo.files)
    .flatMap((photo) => [
      { name: getThumbnailPath(photo), ...photo.files.thumbnail },
      { name: getImagePath(photo), ...photo.files[rendition] },
    ]);
  return { xml, entries, byteCount: getUtf8ByteCount(xml) + getZipEntriesByteCount(entries) };
}

function buildEntries(name, placemarks) {
  const xmlFragments = placemarks.map((placemark) => placemark.xml);
  return [
    { name: 'doc.kml', text: renderKml(name, xmlFragments) },
    ...placemarks.flatMap((placemark) => placemark.entries),
  ];
}
