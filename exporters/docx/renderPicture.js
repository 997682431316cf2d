import { escapeXml } from '../../utils/escapeXml';
import { COLORS } from '../layout/styles';
import { renderBookmark, renderParagraph } from './renderParagraph';
import { convertToTwips, joinXml, renderLength, renderShading, SCHEMA_URL } from './xml';

const EMUS_PER_POINT = 12_700;

/** Renders a photo block, and adds it to `context.photos`. Its `name` is its relationship ID. */
export function renderPhoto(photo, context) {
  const { name, anchor, altText, widthPt, heightPt, alignment } = photo;
  context.photos.push(photo);
  const [width, height] = [widthPt, heightPt].map((lengthPt) =>
    Math.round(lengthPt * EMUS_PER_POINT),
  );
  const extent = `cx="${width}" cy="${height}"`;
  const identity = `id="${context.createId()}" name="${name}"`;
  const drawing = joinXml([
    '<w:r><w:drawing><wp:inline distT="0" distB="0" distL="0" distR="0">',
    `<wp:extent ${extent}/><wp:docPr ${identity} descr="${escapeXml(altText)}"/>`,
    '<wp:cNvGraphicFramePr><a:graphicFrameLocks noChangeAspect="1"/></wp:cNvGraphicFramePr>',
    `<a:graphic><a:graphicData uri="${SCHEMA_URL}/drawingml/2006/picture"><pic:pic>`,
    `<pic:nvPicPr><pic:cNvPr ${identity}/><pic:cNvPicPr/></pic:nvPicPr>`,
    `<pic:blipFill><a:blip r:embed="${name}"/><a:stretch><a:fillRect/></a:stretch></pic:blipFill>`,
    `<pic:spPr><a:xfrm><a:off x="0" y="0"/><a:ext ${extent}/></a:xfrm>`,
    '<a:prstGeom prst="rect"><a:avLst/></a:prstGeom></pic:spPr>',
    '</pic:pic></a:graphicData></a:graphic></wp:inline></w:drawing></w:r>',
  ]);
  const properties = alignment ? `<w:pPr><w:jc w:val="${alignment}"/></w:pPr>` : '';
  return `<w:p>${properties}${renderBookmark(anchor, drawing, context)}</w:p>`;
}

/** Renders a frame block as a table of one shaded cell. */
export function renderFrame({ content, widthPt, heightPt }, context) {
  const renderContent = content.type === 'photo' ? renderPhoto : renderParagraph;
  return joinXml([
    `<w:tbl><w:tblPr>${renderLength('tblW', widthPt)}<w:tblLayout w:type="fixed"/>`,
    `<w:tblCellMar>${renderLength('left', 0)}${renderLength('right', 0)}</w:tblCellMar></w:tblPr>`,
    `<w:tblGrid><w:gridCol w:w="${convertToTwips(widthPt)}"/></w:tblGrid>`,
    `<w:tr><w:trPr><w:cantSplit/><w:trHeight w:val="${convertToTwips(heightPt)}"/></w:trPr>`,
    `<w:tc><w:tcPr>${renderLength('tcW', widthPt)}${renderShading(COLORS.fill)}`,
    '<w:vAlign w:val="center"/></w:tcPr>',
    renderContent({ ...content, alignment: 'center' }, context),
    '</w:tc></w:tr></w:tbl>',
  ]);
}
