import { getCardTitle } from '../../models/cards/card';
import { escapeXml } from '../../utils/escapeXml';
import { getObservationFields } from '../geoFields';
import { renderBalloon } from './renderBalloon';

const MAX_NAME_LENGTH = 40;

export function renderKml(name, placemarks) {
  // The default balloon would also show the placemark's name, and would parse it as HTML.
  return `<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2">
<Document>
<name>${escapeXml(name)}</name>
<Style id="card"><BalloonStyle><text>$[description]</text></BalloonStyle></Style>
${placemarks.join('')}</Document>
</kml>
`;
}

/** `card` is a card item that has a location. */
export function renderPlacemark(card, labels) {
  const { lat, lon } = card.location;
  const dataElements = getObservationFields(labels).map((field) => renderData(field, card));
  return `<Placemark>
<name>${escapeXml(getPlacemarkName(card))}</name>
<description>${escapeXml(renderBalloon(card, labels))}</description>
<styleUrl>#card</styleUrl>
<ExtendedData>
${dataElements.join('\n')}
</ExtendedData>
<Point><coordinates>${formatDegrees(lon)},${formatDegrees(lat)}</coordinates></Point>
</Placemark>
`;
}

function getPlacemarkName(card) {
  const title = getCardTitle(card);
  const ellipsis = title.length > MAX_NAME_LENGTH ? '…' : '';
  return `C${card.sortOrder} ${title.slice(0, MAX_NAME_LENGTH)}${ellipsis}`;
}

function renderData(field, card) {
  const displayName = `<displayName>${escapeXml(field.heading)}</displayName>`;
  const value = `<value>${escapeXml(String(field.getValue(card) ?? ''))}</value>`;
  return `<Data name="${field.name}">${displayName}${value}</Data>`;
}

// Unlike String(), toFixed writes no exponent for a value near zero.
function formatDegrees(degrees) {
  return degrees.toFixed(9).replace(/\.?0+$/, '');
}
