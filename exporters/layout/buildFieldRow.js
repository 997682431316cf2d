import { createParagraph, createRow } from './blocks';
import { CELL_GAP_PT } from './styles';

export const LABEL_WIDTH_PT = 64;

/** Returns a full-width row that holds `label`, then `value` in the paragraph style `valueStyle`. */
export function buildFieldRow({ label, value }, valueStyle, page) {
  const valueWidthPt = page.contentWidthPt - LABEL_WIDTH_PT - CELL_GAP_PT;
  return createRow('RuledRows', [
    { widthPt: LABEL_WIDTH_PT, blocks: [createParagraph('FieldLabel', label)] },
    { widthPt: valueWidthPt, blocks: [createParagraph(valueStyle, value)] },
  ]);
}
