import { describeActivity, EVENT_LABELS } from '../models/activities/activity';
import { getLocalDate, getUtcOffsetMinutes } from '../models/captureTime';
import { DEFAULT_INHERIT_RADIUS_M } from '../models/location/inheritance';
import { getDistanceMeters, NO_LOCATION, pickLocation } from '../models/location/location';
import { getPhotoUri, RENDITIONS } from '../models/photos/photo';
import {
  formatReportPhotoId,
  getMissingShortIds,
  getReferencedShortIds,
} from '../models/photos/photoReferences';
import { EMPTY_LETTERHEAD, getLogoUri, listDetailLines } from '../models/reports/letterhead';
import {
  indexByReference,
  listCitablePhotos,
  listCitedReferences,
  listReportPhotos,
} from '../models/reports/summaryCitations';
import { mapWithYields } from '../utils/mapWithYields';
import { sanitizeFileName } from '../utils/sanitizeFileName';
import { omitCoordinates, omitTimestamps } from './redactContent';
import { joinSegments, resolveReferences } from './resolveReferences';

const MAX_SAME_TIME_INTERVAL_MS = 60 * 60_000;

/**
 * Builds the ReportDocument that every exporter renders from `content`, the result of
 * getReportContent. Order, photo IDs, labels and the settings for timestamps and coordinates are
 * applied here only.
 *
 * A time is `{ utc, utcOffsetMinutes, includeOffset }`, or null with timestamps off. A `location` is
 * null with coordinates off. `text` has its references printed as photo IDs, `typedText` is as stored,
 * and `missingShortIds` are the numbers that it references and no photo has.
 *
 * A photo's `files` maps each rendition to `{ uri, byteCount }`, and is null if a file is missing. Its
 * `takenAt` and `location` are its own, and `hasDistinctTime` and `hasDistinctLocation` say whether
 * they are far from those of its card or event.
 */
export async function buildReportDocument({
  content: storedContent,
  labels,
  letterhead = EMPTY_LETTERHEAD,
  inheritRadiusM = DEFAULT_INHERIT_RADIUS_M,
  includeCoordinates = storedContent.report.includeCoordinates,
  fileSystem,
  now = new Date(),
  signal,
}) {
  const { includeTimestamps } = storedContent.report;
  const timedContent = includeTimestamps ? storedContent : omitTimestamps(storedContent, now);
  const content = includeCoordinates ? timedContent : omitCoordinates(timedContent);
  const { report, summary } = content;
  const includeUtcOffsets = hasMultipleUtcOffsets(content.items);
  const context = { fileSystem, now, inheritRadiusM, includeUtcOffsets };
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
    includeCoordinates,
    exportedAt: includeTimestamps
      ? buildTime(context, now.toISOString(), getUtcOffsetMinutes(now))
      : null,
    summaryText: (report.includeSummary && summary?.text.trim()) || null,
    summaryReferences: summary ? listSummaryReferences(content) : [],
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

function hasMultipleUtcOffsets(items) {
  const offsets = items
    .flatMap((item) => item.card ?? item.activity.events)
    .flatMap((owner) => [owner, ...owner.photos])
    .flatMap((entity) => entity.utcOffsetMinutes ?? []);
  return new Set(offsets).size > 1;
}

function listSummaryReferences({ summary: { text, storedText = '' }, items }) {
  const photosByReference = indexByReference(
    listCitablePhotos(storedText, listReportPhotos(items)),
  );
  return listCitedReferences(text).filter((reference) => photosByReference.has(reference));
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
    detailLines: listDetailLines(companyDetails),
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
    ...buildText(card.text, indexByShortId(photos)),
    tags: card.tags,
    createdAt: buildTime(context, card.createdAt, card.utcOffsetMinutes),
    updatedAt: buildTime(context, card.updatedAt, card.utcOffsetMinutes),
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
  const photosByShortId = indexByShortId(photos);
  return {
    itemType: 'activity',
    sortOrder,
    id: activity.id,
    ...pickGroupFields(activity),
    title: activity.title,
    description: describeActivity(activity, context.now),
    events: activity.events.map((event) => buildEvent(context, event, photosByShortId)),
    photos,
  };
}

function buildEvent(context, event, photosByShortId) {
  return {
    id: event.id,
    label: EVENT_LABELS[event.type],
    at: buildTime(context, event.at, event.utcOffsetMinutes),
    ...buildText(event.note ?? '', photosByShortId),
    location: buildPoint(event),
  };
}

function buildPoint({ lat, lon }) {
  return lat === null ? null : { ...NO_LOCATION, lat, lon, gpsSource: 'device' };
}

function pickGroupFields({ groupName, subgroupId, subgroupName }) {
  return { groupName, subgroupId, subgroupName };
}

function indexByShortId(photos) {
  return new Map(photos.map((photo) => [photo.shortId, photo]));
}

function buildText(typedText, photosByShortId) {
  // An activity can have thousands of photos, so each note is resolved against its own only.
  const shortIds = getReferencedShortIds(typedText);
  const photos = shortIds.flatMap((shortId) => photosByShortId.get(shortId) ?? []);
  return {
    typedText,
    text: joinSegments(resolveReferences(typedText, photos)),
    missingShortIds: getMissingShortIds(typedText, photos),
  };
}

function buildTime({ includeUtcOffsets }, utc, utcOffsetMinutes) {
  return utc && { utc, utcOffsetMinutes, includeOffset: includeUtcOffsets };
}

/** `owner` has the `at`, `utcOffsetMinutes`, `lat` and `lon` of the photo's card or event. */
function buildPhoto(context, sortOrder, photo, owner) {
  const { fileSystem, inheritRadiusM } = context;
  const { id, shortId, status, width, height, caption } = photo;
  const takenAt = buildTime(
    context,
    photo.takenAt,
    photo.utcOffsetMinutes ?? owner.utcOffsetMinutes,
  );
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
