import { v5 as createNameBasedUuid } from 'uuid';
import { formatList } from '../../utils/formatList';
import { mapWithYields } from '../../utils/mapWithYields';
import { listItemPhotos } from '../item';
import { parseSummaryLine } from './summary';
import { listRemovedCitations, listReportPhotos } from './summaryCitations';

// Summaries store the hash, so a change to this value or to the hashed fields outdates them all.
const HASH_NAMESPACE = 'b6d0f1c4-52a7-4e38-8f19-7c3e9a4d5b62';

const MAX_LISTED_CITATION_COUNT = 3;
const MAX_QUOTE_LENGTH = 60;

/**
 * Returns a hash of the order of the report items `items` and of what a summary can state about them.
 * Times and positions are excluded, so a late GPS fix does not outdate a summary.
 */
export async function hashReportItems(items) {
  const itemHashes = await mapWithYields(items, (item) => hashValue(getSummarizedFields(item)));
  return hashValue(itemHashes);
}

/** Returns the message that states why the summary of a ReportContent is outdated, or null. */
export async function describeOutdatedSummary({ summary, items }) {
  if (!summary) {
    return null;
  }
  const removedCitations = listRemovedCitations(summary.storedText, listReportPhotos(items));
  if (removedCitations.length > 0) {
    const list = formatList(removedCitations.map(formatCitation), MAX_LISTED_CITATION_COUNT);
    return `The summary is outdated. It lost its citation of ${list}.`;
  }
  // Release 1.0.0 stored no hash.
  const hasChanged = summary.contentHash && summary.contentHash !== (await hashReportItems(items));
  return hasChanged
    ? 'The summary is outdated. The cards or their order changed after it was saved.'
    : null;
}

function getSummarizedFields(item) {
  const { card, activity } = item;
  const { id, groupName, subgroupName } = card ?? activity;
  const content = card
    ? [card.text, card.tags]
    : [activity.title, activity.events.map((event) => [event.type, event.note])];
  const photos = listItemPhotos(item).map((photo) => [photo.id, photo.caption]);
  return [id, groupName, subgroupName, content, photos];
}

function hashValue(value) {
  return createNameBasedUuid(new TextEncoder().encode(JSON.stringify(value)), HASH_NAMESPACE);
}

function formatCitation({ reference, sentence }) {
  const name = reference ?? 'a photo';
  const characters = [...parseSummaryLine(sentence).text.replace(/\.$/, '')];
  const ellipsis = characters.length > MAX_QUOTE_LENGTH ? '…' : '';
  return sentence
    ? `${name} in “${characters.slice(0, MAX_QUOTE_LENGTH).join('')}${ellipsis}”`
    : name;
}
