const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';

export const SCHEMA_URL = 'http://schemas.openxmlformats.org';

const WORD_NAMESPACES = {
  'xmlns:w': `${SCHEMA_URL}/wordprocessingml/2006/main`,
  'xmlns:r': `${SCHEMA_URL}/officeDocument/2006/relationships`,
  'xmlns:wp': `${SCHEMA_URL}/drawingml/2006/wordprocessingDrawing`,
  'xmlns:a': `${SCHEMA_URL}/drawingml/2006/main`,
  'xmlns:pic': `${SCHEMA_URL}/drawingml/2006/picture`,
};

/** Returns an XML file whose root element `rootName` declares `namespaces` and holds `content`. */
export function renderXmlPart(rootName, content, namespaces) {
  return `${renderPartStart(rootName, namespaces)}${content}</${rootName}>`;
}

export function renderPartStart(rootName, namespaces = WORD_NAMESPACES) {
  const attributes = Object.entries(namespaces).map(([name, uri]) => `${name}="${uri}"`);
  return `${XML_DECLARATION}<${rootName} ${attributes.join(' ')}>`;
}

/** Concatenates XML `fragments`, skipping the falsy ones that unmet conditions leave. */
export function joinXml(fragments) {
  return fragments.filter(Boolean).join('');
}

/** Converts points to twentieths of a point, the unit of most WordprocessingML lengths. */
export function convertToTwips(lengthPt) {
  return Math.round(lengthPt * 20);
}

/** Renders the table length element `name`, such as a width or one side of a cell's margins. */
export function renderLength(name, lengthPt) {
  return `<w:${name} w:w="${convertToTwips(lengthPt)}" w:type="dxa"/>`;
}

export function renderShading(fillColor) {
  return `<w:shd w:val="clear" w:color="auto" w:fill="${fillColor}"/>`;
}

export function renderBorder({ side, widthPt, color, gapPt = 0 }) {
  // `w:sz` is in eighths of a point.
  return `<w:${side} w:val="single" w:sz="${widthPt * 8}" w:space="${gapPt}" w:color="${color}"/>`;
}
