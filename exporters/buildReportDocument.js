import { describeActivity, EVENT_LABELS } from '../models/activities/activity';
import { getLocalDate, getUtcOffsetMinutes } from '../models/captureTime';
import { DEFAULT_INHERIT_RADIUS_M } from '../models/location/inheritance';
import { getDistanceMeters, NO_LOCATION, pickLocation } from '../models/location/location';
import { normalizeSpaces } from '../models/names';
import { getPhotoUri, RENDITIONS } from '../models/photos/photo';
import { formatReportPhotoId } from '../models/photos/photoReferences';
import { EMPTY_LETTERHEAD, getLogoUri } from '../models/reports/letterhead';
import { mapWithYields } from '../utils/mapWithYields';
import { sanitizeFileName } from '../utils/sanitizeFileName';
import { omitTimestamps } from './redactContent';
import { joinSegments, resolveReferences } from './resolveReferences';

const MAX_SAME_TIME_INTERVAL_MS = 60 * 60_000;

/**
 * Builds the ReportDocument that every exporter renders from `content`, the result of
 * getReportContent. Order, photo IDs, labels and the timestamp setting are applied here only.
 *
 * A time is `{ utc, utcOffsetMinutes }`, or null with timestamps off. `text` has its references
 * printed as photo IDs, and `typedText` is as stored. A photo's `files` maps each rendition to
 * `{ uri, byteCount }`, and is null if a file is missing. Its `takenAt` and `location` are its own, and
 * `hasDistinctTime` and `hasDistinctLocation` say whether they are far from those of its card or event.
 */
export async function buildReportDocument({
  content: storedContent,
  labels,
  letterhead = EMPTY_LETTERHEAD,
  inheritRadiusM = DEFAULT_INHERIT_RADIUS_M,
  fileSystem,
  now = new Date(),
  signal,
}) {
  const { includeTimestamps } = storedContent.report;
  const content = includeTimestamps ? storedContent : omitTimestamps(storedContent, now);
  const { report, summary } = content;
  const context = { fileSystem, now, inheritRadiusM };
  return {
    title: report.title,
    fileBaseName: buildFileBaseName(report, now),
    preparedBy: report.preparedBy,
    preparedFor: report.preparedFor,
    jobReference: report.jobReference,
    letterhead: buildLetterhead(fileSystem, letterhead),
    layout: report.layout,
    includeCardList: report.includeCardList,
    paperSize: report.paperSize,
    photosPerRow: report.photosPerRow,
    includeOverview: report.aiOverview,
    includeTimestamps,
    exportedAt: includeTimestamps ? buildTime(now.toISOString(), getUtcOffsetMinutes(now)) : null,
    summaryText: (report.includeSummary && summary?.text.trim()) || null,
    labels,
    content,
    // Each photo costs three synchronous calls to the file system.
    items: await mapWithYields(content.items, (item) => buildItem(context, item), signal),
  };
}

/** Returns the photos of all items of `document`, missing ones included, in report order. */
export function listDocumentPhotos(document) {
  return document.items.flatMap((item) => item.photos);
}

export function listMissingPhotoReferences(document) {
  return listDocumentPhotos(document).flatMap((photo) => (photo.files ? [] : photo.reference));
}

function buildFileBaseName(report, now) {
  const name = sanitizeFileName(report.title) || 'Report';
  return report.includeTimestamps ? `${name} ${getLocalDate(now)}` : name;
}

function buildLetterhead(
  fileSystem,
  { companyName, companyDetails, logoId, logoWidth, logoHeight },
) {
  const uri = logoId && getLogoUri(fileSystem, logoId);
  const byteCount = uri && fileSystem.getFileSize(uri);
  return {
    companyName,
    detailLines: companyDetails
      .split(/[\r\n]/)
      .map(normalizeSpaces)
      .filter(Boolean),
    logo: byteCount ? { uri, byteCount, width: logoWidth, height: logoHeight } : null,
  };
}

function buildItem(context, item) {
  return item.itemType === 'card' ? buildCardItem(context, item) : buildActivityItem(context, item);
}

function buildCardItem(context, { sortOrder, card }) {
  const owner = { ...card, at: card.createdAt };
  const photos = card.photos.map((photo) => buildPhoto(context, sortOrder, photo, owner));
  return {
    itemType: 'card',
    sortOrder,
    id: card.id,
    ...pickGroupFields(card),
    ...buildText(card.text, photos),
    tags: card.tags,
    createdAt: buildTime(card.createdAt, card.utcOffsetMinutes),
    updatedAt: buildTime(card.updatedAt, card.utcOffsetMinutes),
    location: card.gpsSource === 'none' ? null : pickLocation(card),
    photos,
  };
}

function buildActivityItem(context, { sortOrder, activity }) {
  // shortId counts across the events, so a note can reference the photo of another event.
  const photos = activity.events.flatMap((event) =>
    event.photos.map((photo) => ({
      ...buildPhoto(context, sortOrder, photo, event),
      eventId: event.id,
    })),
  );
  return {
    itemType: 'activity',
    sortOrder,
    id: activity.id,
    ...pickGroupFields(activity),
    title: activity.title,
    description: describeActivity(activity, context.now),
    events: activity.events.map((event) => buildEvent(context, event, photos)),
    photos,
  };
}

function buildEvent(context, event, activityPhotos) {
  return {
    id: event.id,
    label: EVENT_LABELS[event.type],
    at: buildTime(event.at, event.utcOffsetMinutes),
    ...buildText(event.note ?? '', activityPhotos),
    location: buildPoint(event),
  };
}

function buildPoint({ lat, lon }) {
  return lat === null ? null : { ...NO_LOCATION, lat, lon, gpsSource: 'device' };
}

function pickGroupFields({ groupName, subgroupId, subgroupName }) {
  return { groupName, subgroupId, subgroupName };
}

function buildText(typedText, photos) {
  return { typedText, text: joinSegments(resolveReferences(typedText, photos)) };
}

function buildTime(utc, utcOffsetMinutes) {
  return utc && { utc, utcOffsetMinutes };
}

/** `owner` has the `at`, `utcOffsetMinutes`, `lat` and `lon` of the photo's card or event. */
function buildPhoto({ fileSystem, inheritRadiusM }, sortOrder, photo, owner) {
  const { id, shortId, status, width, height, caption } = photo;
  const takenAt = buildTime(photo.takenAt, photo.utcOffsetMinutes ?? owner.utcOffsetMinutes);
  const location = buildPoint(photo);
  return {
    id,
    shortId,
    reference: formatReportPhotoId(sortOrder, shortId),
    width,
    height,
    caption,
    takenAt,
    location,
    hasDistinctTime:
      takenAt !== null &&
      Math.abs(Date.parse(takenAt.utc) - Date.parse(owner.at)) > MAX_SAME_TIME_INTERVAL_MS,
    hasDistinctLocation:
      location !== null &&
      (owner.lat === null || getDistanceMeters(location, owner) > inheritRadiusM),
    files: status === 'ready' ? findPhotoFiles(fileSystem, id) : null,
  };
}

function findPhotoFiles(fileSystem, photoId) {
  const files = {};
  for (const rendition of Object.keys(RENDITIONS)) {
    const uri = getPhotoUri(fileSystem, photoId, rendition);
    const byteCount = fileSystem.getFileSize(uri);
    if (!byteCount) {
      return null;
    }
    files[rendition] = { uri, byteCount };
  }
  return files;
}
