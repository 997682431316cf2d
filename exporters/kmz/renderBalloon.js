import { formatCoordinates, formatLocationDetails } from '../../models/location/location';
import { escapeXml } from '../../utils/escapeXml';
import { formatTime } from '../layout/formatFields';

const HEADING_STYLE = 'text-align:left;vertical-align:top;padding-right:12px';

export function getImagePath(photo) {
  return `images/${photo.reference}.jpg`;
}

export function getThumbnailPath(photo) {
  return `thumbnails/${photo.reference}.jpg`;
}

/** Returns the HTML of the balloon of `card`, a card item that has a location. */
export function renderBalloon(card, labels) {
  const rows = listDetails(card, labels).map(
    ([heading, value]) =>
      `<tr><th style="${HEADING_STYLE}">${renderText(heading)}</th><td>${renderText(value)}</td></tr>`,
  );
  return [
    '<div style="max-width:400px;font-family:sans-serif;word-wrap:break-word">',
    `<h3>Card ${card.sortOrder}</h3>`,
    `<p dir="auto" style="white-space:pre-wrap">${renderText(card.text)}</p>`,
    `<table>${rows.join('')}</table>`,
    ...card.photos.map(renderPhoto),
    '</div>',
  ].join('');
}

function listDetails({ groupName, subgroupName, tags, createdAt, updatedAt, location }, labels) {
  return [
    [labels.group, groupName],
    [labels.subgroup, subgroupName],
    ['Tags', tags.join(', ')],
    ['Created', createdAt && formatTime(createdAt)],
    ['Updated', updatedAt && formatTime(updatedAt)],
    ['Position', formatCoordinates(location)],
    ['GPS', formatLocationDetails(location)],
  ].filter(([, value]) => value);
}

function renderPhoto(photo) {
  const label = renderText([photo.reference, photo.caption].filter(Boolean).join(': '));
  if (!photo.files) {
    return `<p>${label} (photo missing)</p>`;
  }
  const image = `<img src="${getThumbnailPath(photo)}" alt="${photo.reference}"/>`;
  return `<p><a href="${getImagePath(photo)}">${image}</a><br/>${label}</p>`;
}

// A KML viewer replaces entities such as $[name] in a balloon.
function renderText(text) {
  return escapeXml(text).replaceAll('$[', '&#36;[').replaceAll('\n', '<br/>');
}
