import { describeActivity, EVENT_LABELS } from '../models/activities/activity';
import { getLocalDate, getUtcOffsetMinutes } from '../models/captureTime';
import { NO_LOCATION, pickLocation } from '../models/location/location';
import { getPhotoUri, RENDITIONS } from '../models/photos/photo';
import { formatReportPhotoId } from '../models/photos/photoReferences';
import { mapWithYields } from '../utils/mapWithYields';
import { sanitizeFileName } from '../utils/sanitizeFileName';
import { omitTimestamps } from './redactContent';
import { joinSegments, resolveReferences } from './resolveReferences';

/**
 * Builds the ReportDocument that every exporter renders from `content`, the result of
 * getReportContent. Order, photo IDs, labels and the timestamp setting are applied here only.
 *
 * A time is `{ utc, utcOffsetMinutes }`, or null with timestamps off. `text` has its references
 * printed as photo IDs, and `typedText` is as stored. A photo's `files` maps each rendition to
 * `{ uri, byteCount }`, and is null if a file is missing.
 */
export async function buildReportDocument({
  content: storedContent,
  labels,
  fileSystem,
  now = new Date(),
  signal,
}) {
  const { includeTimestamps } = storedContent.report;
  const content = includeTimestamps ? storedContent : omitTimestamps(storedContent, now);
  const { report, summary } = content;
  const context = { fileSystem, now };
  return {
    title: report.title,
    fileBaseName: buildFileBaseName(report, now),
    preparedBy: report.preparedBy,
    preparedFor: report.preparedFor,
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

function buildItem(context, item) {
  return item.itemType === 'card' ? buildCardItem(context, item) : buildActivityItem(context, item);
}

function buildCardItem(context, { sortOrder, card }) {
  const photos = card.photos.map((photo) => buildPhoto(context, sortOrder, photo));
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
    event.photos.map((photo) => ({ ...buildPhoto(context, sortOrder, photo), eventId: event.id })),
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
  const { lat, lon } = event;
  return {
    id: event.id,
    label: EVENT_LABELS[event.type],
    at: buildTime(event.at, event.utcOffsetMinutes),
    ...buildText(event.note ?? '', activityPhotos),
    location: lat === null ? null : { ...NO_LOCATION, lat, lon, gpsSource: 'device' },
  };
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

function buildPhoto({ fileSystem }, sortOrder, { id, shortId, status, width, height }) {
  return {
    id,
    shortId,
    reference: formatReportPhotoId(sortOrder, shortId),
    width,
    height,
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
