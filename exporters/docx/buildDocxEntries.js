import { escapeXml } from '../../utils/escapeXml';
import { buildReportLayout } from '../layout/buildReportLayout';
import { renderDocument, renderFooter, renderHeader } from './renderDocument';
import { renderNumbering, renderStyles } from './renderStyles';
import { joinXml, renderXmlPart, SCHEMA_URL } from './xml';

const OFFICE_RELATIONSHIP_URL = `${SCHEMA_URL}/officeDocument/2006/relationships`;
const PACKAGE_URL = `${SCHEMA_URL}/package/2006`;
const PACKAGE_CONTENT_TYPE = 'application/vnd.openxmlformats-package';
const WORD_CONTENT_TYPE = 'application/vnd.openxmlformats-officedocument.wordprocessingml';

export const DOCX_MIME_TYPE = `${WORD_CONTENT_TYPE}.document`;

const DOCUMENT_PATH = 'word/document.xml';
const CORE_PROPERTIES_PATH = 'docProps/core.xml';

const PACKAGE_RELATIONSHIPS = [
  { id: 'document', typeUri: `${OFFICE_RELATIONSHIP_URL}/officeDocument`, target: DOCUMENT_PATH },
  {
    id: 'core',
    typeUri: `${PACKAGE_URL}/relationships/metadata/core-properties`,
    target: CORE_PROPERTIES_PATH,
  },
];

/** Returns the zip entries of the Word file for `document`. */
export async function buildDocxEntries(document, signal) {
  const layout = await buildReportLayout(document, signal);
  const { bytes: documentBytes, photos } = await renderDocument(layout, signal);
  const footerXml = renderFooter(layout.footer, layout.page);
  // `id` is the relationship ID by which word/document.xml refers to the part.
  const xmlParts = [
    { id: 'styles', type: 'styles', target: 'styles.xml', text: renderStyles() },
    { id: 'numbering', type: 'numbering', target: 'numbering.xml', text: renderNumbering() },
    { id: 'settings', type: 'settings', target: 'settings.xml', text: renderSettings() },
    { id: 'header', type: 'header', target: 'header1.xml', text: renderHeader(layout.header) },
    { id: 'footer', type: 'footer', target: 'footer1.xml', text: footerXml },
    { id: 'firstFooter', type: 'footer', target: 'footer2.xml', text: footerXml },
  ];
  const imageParts = photos.map(({ name, file }) => ({
    id: name,
    type: 'image',
    target: `media/${name}.jpg`,
    file,
  }));
  const relationships = [...xmlParts, ...imageParts].map(({ id, type, target }) => ({
    id,
    typeUri: `${OFFICE_RELATIONSHIP_URL}/${type}`,
    target,
  }));
  return [
    { name: '[Content_Types].xml', text: renderContentTypes(xmlParts) },
    { name: '_rels/.rels', text: renderRelationships(PACKAGE_RELATIONSHIPS) },
    { name: DOCUMENT_PATH, bytes: documentBytes, byteCount: documentBytes.length },
    { name: 'word/_rels/document.xml.rels', text: renderRelationships(relationships) },
    { name: CORE_PROPERTIES_PATH, text: renderCoreProperties(document) },
    ...xmlParts.map(({ target, text }) => ({ name: `word/${target}`, text })),
    ...imageParts.map(({ target, file }) => ({ name: `word/${target}`, ...file })),
  ];
}

function renderContentTypes(xmlParts) {
  const overrides = [
    [DOCUMENT_PATH, `${DOCX_MIME_TYPE}.main+xml`],
    [CORE_PROPERTIES_PATH, `${PACKAGE_CONTENT_TYPE}.core-properties+xml`],
    ...xmlParts.map(({ target, type }) => [`word/${target}`, `${WORD_CONTENT_TYPE}.${type}+xml`]),
  ];
  const content = joinXml([
    `<Default Extension="rels" ContentType="${PACKAGE_CONTENT_TYPE}.relationships+xml"/>`,
    '<Default Extension="xml" ContentType="application/xml"/>',
    '<Default Extension="jpg" ContentType="image/jpeg"/>',
    ...overrides.map(([path, type]) => `<Override PartName="/${path}" ContentType="${type}"/>`),
  ]);
  return renderXmlPart('Types', content, { xmlns: `${PACKAGE_URL}/content-types` });
}

function renderRelationships(relationships) {
  const elements = relationships.map(
    ({ id, typeUri, target }) => `<Relationship Id="${id}" Type="${typeUri}" Target="${target}"/>`,
  );
  return renderXmlPart('Relationships', joinXml(elements), {
    xmlns: `${PACKAGE_URL}/relationships`,
  });
}

function renderCoreProperties({ title, preparedBy, exportedAt }) {
  const timestamp = exportedAt?.utc.replace(/\.\d+Z$/, 'Z');
  const content = joinXml([
    `<dc:title>${escapeXml(title)}</dc:title>`,
    preparedBy && `<dc:creator>${escapeXml(preparedBy)}</dc:creator>`,
    timestamp && `<dcterms:created xsi:type="dcterms:W3CDTF">${timestamp}</dcterms:created>`,
    timestamp && `<dcterms:modified xsi:type="dcterms:W3CDTF">${timestamp}</dcterms:modified>`,
  ]);
  return renderXmlPart('cp:coreProperties', content, {
    'xmlns:cp': `${PACKAGE_URL}/metadata/core-properties`,
    'xmlns:dc': 'http://purl.org/dc/elements/1.1/',
    'xmlns:dcterms': 'http://purl.org/dc/terms/',
    'xmlns:xsi': 'http://www.w3.org/2001/XMLSchema-instance',
  });
}

// Without this setting, Word opens the file in Compatibility Mode.
function renderSettings() {
  const attributes =
    'w:name="compatibilityMode" w:uri="http://schemas.microsoft.com/office/word" w:val="15"';
  return renderXmlPart('w:settings', `<w:compat><w:compatSetting ${attributes}/></w:compat>`);
}
