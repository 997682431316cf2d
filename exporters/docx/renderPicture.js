import { escapeXml } from '../../utils/escapeXml';
import { MISSING_PHOTO_BORDER } from '../layout/styles';
import { renderBookmark } from './renderParagraph';
import { convertToTwips, joinXml, renderBorder, SCHEMA_URL } from './xml';

const EMUS_PER_POINT = 12_700;

/** Renders a photo block. The ID of its image relationship is the photo's `reference`. */
export function renderPhoto({ reference, anchor, altText, widthPt, heightPt }, createId) {
  const [width, height] = [widthPt, heightPt].map((lengthPt) =>
    Math.round(lengthPt * EMUS_PER_POINT),
  );
  const extent = `cx="${width}" cy="${height}"`;
  const identity = `id="${createId()}" name="${reference}"`;
  const drawing = joinXml([
    '<w:r><w:drawing><wp:inline distT="0" distB="0" distL="0" distR="0">',
    `<wp:extent ${extent}/><wp:docPr ${identity} descr="${escapeXml(altText)}"/>`,
    '<wp:cNvGraphicFramePr><a:graphicFrameLocks noChangeAspect="1"/></wp:cNvGraphicFramePr>',
    `<a:graphic><a:graphicData uri="${SCHEMA_URL}/drawingml/2006/picture"><pic:pic>`,
    `<pic:nvPicPr><pic:cNvPr ${identity}/><pic:cNvPicPr/></pic:nvPicPr>`,
    `<pic:blipFill><a:blip r:embed="${reference}"/><a:stretch><a:fillRect/></a:stretch></pic:blipFill>`,
    `<pic:spPr><a:xfrm><a:off x="0" y="0"/><a:ext ${extent}/></a:xfrm>`,
    '<a:prstGeom prst="rect"><a:avLst/></a:prstGeom></pic:spPr>',
    '</pic:pic></a:graphicData></a:graphic></wp:inline></w:drawing></w:r>',
  ]);
  return `<w:p>${renderBookmark(anchor, drawing, createId)}</w:p>`;
}

/** Renders a missingPhoto block as a one-cell table of the photo's size. */
export function renderMissingPhoto({ label, anchor, widthPt, heightPt }, createId) {
  const width = convertToTwips(widthPt);
  const borders = ['top', 'left', 'bottom', 'right'].map((side) =>
    renderBorder({ side, ...MISSING_PHOTO_BORDER }),
  );
  return joinXml([
    `<w:tbl><w:tblPr><w:tblW w:w="${width}" w:type="dxa"/>`,
    `<w:tblBorders>${joinXml(borders)}</w:tblBorders><w:tblLayout w:type="fixed"/></w:tblPr>`,
    `<w:tblGrid><w:gridCol w:w="${width}"/></w:tblGrid>`,
    `<w:tr><w:trPr><w:cantSplit/><w:trHeight w:val="${convertToTwips(heightPt)}"/></w:trPr>`,
    `<w:tc><w:tcPr><w:tcW w:w="${width}" w:type="dxa"/><w:vAlign w:val="center"/></w:tcPr>`,
    '<w:p><w:pPr><w:pStyle w:val="FieldLabel"/><w:jc w:val="center"/></w:pPr>',
    renderBookmark(anchor, `<w:r><w:t>${escapeXml(label)}</w:t></w:r>`, createId),
    '</w:p></w:tc></w:tr></w:tbl>',
  ]);
}
