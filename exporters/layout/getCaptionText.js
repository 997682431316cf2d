import { normalizeSpaces } from '../../models/names';
import { getReferencingSpans } from '../../models/photos/photoReferences';
import { formatCount } from '../../utils/formatCount';
import { joinSegments, normalizeLineBreaks, resolveReferences } from '../resolveReferences';
import { excerptText } from './excerptText';

// A photo row is never split, so its captions must fit on one page at three photos per row.
const MAX_SENTENCE_LENGTH = 400;
const MAX_CAPTION_LENGTH = 600;

/** Returns the sentences of the card or activity `item` that reference `photo`, or ''. */
export function getCaptionText(photo, item) {
  const spans = (item.events ?? [item]).flatMap(({ typedText }) =>
    getReferencingSpans(normalizeLineBreaks(typedText), photo.shortId),
  );
  let caption = '';
  for (const [index, span] of spans.entries()) {
    const sentence = normalizeSpaces(joinSegments(resolveReferences(span, item.photos)));
    const referenceIndex = sentence.search(`${photo.reference}\\b`);
    const excerpt = excerptText(sentence, MAX_SENTENCE_LENGTH, referenceIndex);
    if (caption.length + excerpt.length > MAX_CAPTION_LENGTH) {
      return `${caption}(${formatCount(spans.length - index, 'more sentence')} in the text)`;
    }
    caption += `${excerpt} `;
  }
  return caption.trimEnd();
}
