import { sumBy } from '../../utils/sumBy';
import { listDocumentPhotos } from '../buildReportDocument';

/** Estimates the size of a PDF or DOCX as its photos plus the given bytes of overhead. */
export function estimateDocumentByteCount(document, { perFile, perItem, perPhoto, perCharacter }) {
  const cardsAndEvents = document.items.flatMap((item) => item.events ?? item);
  const textByteCount = sumBy(cardsAndEvents, ({ text }) => perItem + text.length * perCharacter);
  const photoByteCount = sumBy(
    listDocumentPhotos(document),
    (photo) => perPhoto + (photo.files?.report.byteCount ?? 0),
  );
  const logoByteCount = document.letterhead.logo?.byteCount ?? 0;
  return Math.round(perFile + logoByteCount + textByteCount + photoByteCount);
}
