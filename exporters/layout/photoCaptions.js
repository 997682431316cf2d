// The text under a photo. Except in getSpanTexts, a `photo` is one of buildItemEntries.
import { normalizeSpaces } from '../../models/names';
import { getSpansByShortId } from '../../models/photos/photoSpans';
import { splitByCitations } from '../../models/reports/summaryCitations';
import { formatCount } from '../../utils/formatCount';
import { groupByKey } from '../../utils/groupByKey';
import { joinSegments } from '../resolveReferences';
import { createParagraph } from './blocks';
import { excerptText } from './excerptText';
import { formatLocation, formatTime } from './formatFields';

// A photo row is never split, so its captions must fit on one page at three photos per row.
const MAX_SPAN_LENGTH = 400;
const MAX_SPAN_TEXT_LENGTH = 600;

/** Maps the `shortId` of each photo of `item` to the spans that reference it as one text, or ''. */
export function getSpanTexts(item, resolveText) {
  const entries = (item.events ?? [item]).flatMap(({ typedText }) => [
    ...getSpansByShortId(typedText),
  ]);
  const entriesByShortId = groupByKey(entries, ([shortId]) => shortId);
  const getSpans = ([, spans]) => spans;
  // Several photos can share one long span, which is resolved once.
  const printedSpans = new Map(
    [...new Set(entries.flatMap(getSpans))].map((span) => [
      span,
      normalizeSpaces(joinSegments(resolveText(span))),
    ]),
  );
  return new Map(
    item.photos.map(({ shortId, reference }) => {
      const spans = (entriesByShortId.get(shortId) ?? []).flatMap(getSpans);
      return [
        shortId,
        joinSpans(
          spans.map((span) => printedSpans.get(span)),
          reference,
        ),
      ];
    }),
  );
}

function joinSpans(spans, reference) {
  let text = '';
  for (const [index, span] of spans.entries()) {
    const excerpt = excerptAroundReference(span, reference, MAX_SPAN_LENGTH);
    if (text.length + excerpt.length > MAX_SPAN_TEXT_LENGTH) {
      return `${text}(${formatCount(spans.length - index, 'more sentence')} in the text)`;
    }
    text += `${excerpt} `;
  }
  return text.trimEnd();
}

export function excerptAroundReference(text, reference, maxLength) {
  return text.length > maxLength
    ? excerptText(text, maxLength, text.search(`${reference}\\b`))
    : text;
}

/** Returns whether `text` is the whole text of the card or event of `photo`. */
export function isWholeText(photo, text) {
  return text === normalizeSpaces(photo.owner.text);
}

/** Returns whether the spans of `photo` are the whole text of its card or event, or its excerpt. */
export function isSpanWholeText(photo) {
  const { owner, reference, spanText } = photo;
  const isSingleLine = !/[\r\n]/.test(owner.text.trim());
  return isSingleLine
    ? spanText === excerptAroundReference(normalizeSpaces(owner.text), reference, MAX_SPAN_LENGTH)
    : isWholeText(photo, spanText);
}

/** Returns the ID of `photo`, which links back to its text, then `text` in the run style `style`. */
export function buildCaption({ reference, textAnchor }, text, style) {
  const segments = splitByCitations(text ?? '');
  // "[P1] North wall" prints the ID once.
  const runs =
    segments[0]?.reference === reference ? segments.slice(1) : [{ text: '  ' }, ...segments];
  return createParagraph('Caption', [
    { text: reference, reference, style: 'PhotoId', target: textAnchor },
    ...(text ? runs.map((run) => ({ ...run, style })) : []),
  ]);
}

/** Returns a paragraph for each of the time and position of `photo` that is far from its card's. */
export function buildDistinctDetails(photo) {
  return [
    photo.hasDistinctTime && `Taken ${formatTime(photo.takenAt)}`,
    photo.hasDistinctLocation && formatLocation(photo.location),
  ]
    .filter(Boolean)
    .map((text) => createParagraph('PhotoDetails', text));
}
