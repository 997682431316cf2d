import {
  defineNumberField,
  defineTextField,
  getCardFields,
  getObservationFields,
  getSiteFields,
  listCardItems,
} from '../geoFields';
import { listSites } from './listSites';
import { renderCsv, renderGeoJson } from './renderTable';

const FIX_COUNT_FIELD = defineNumberField(
  'fix_count',
  'GPS fixes',
  'Number of measured card positions in the centroid',
  (site) => site.fixCount,
);

const ATTACHMENT_FIELDS = [
  defineTextField('photoId', 'Photo UUID', 'Same in every export', (photo) => photo.id),
  defineTextField('cardId', 'Card ID', 'UUID of the photo’s card', (photo) => photo.cardId),
  defineTextField('file', 'File', 'Path in this bundle; empty if missing', getImagePath),
  defineTextField('reference', 'Photo ID', 'ID in this report', (photo) => photo.reference),
  defineTextField('caption', 'Caption', 'Photo caption; empty if none', (photo) => photo.caption),
];

const DICTIONARY_FIELDS = [
  defineTextField('file', 'File', 'File that has the field', (field) => field.fileName),
  defineTextField('field', 'Field', 'Name of the field', (field) => field.name),
  defineTextField('heading', 'Heading', 'Display name of the field', (field) => field.heading),
  defineTextField('type', 'Type', 'text or number', (field) => field.type),
  defineTextField('definition', 'Definition', 'Content of the field', (field) => field.description),
];

/** Returns the zip entries of the GIS bundle of `document`. */
export function buildGisEntries(document) {
  const cards = listCardItems(document);
  const photos = cards.flatMap((card) =>
    card.photos.map((photo) => ({ ...photo, cardId: card.id })),
  );
  const tables = buildTables(cards, photos, document.labels);
  return [
    ...[...tables, buildDictionary(tables)].map((table) => ({
      name: table.fileName,
      text: table.fileName.endsWith('.csv') ? renderCsv(table) : renderGeoJson(table),
    })),
    ...photos
      .filter((photo) => photo.files)
      .map((photo) => ({ name: getImagePath(photo), ...photo.files.report })),
  ];
}

function buildTables(cards, photos, labels) {
  return [
    {
      fileName: 'observations.geojson',
      fields: getObservationFields(labels),
      records: cards.filter((card) => card.location),
    },
    {
      fileName: 'sites.geojson',
      fields: [...getSiteFields(labels), FIX_COUNT_FIELD],
      records: listSites(cards),
    },
    {
      fileName: 'nonspatial.csv',
      fields: getCardFields(labels),
      records: cards.filter((card) => !card.location),
    },
    { fileName: 'attachments.csv', fields: ATTACHMENT_FIELDS, records: photos },
  ];
}

function buildDictionary(tables) {
  const dictionary = { fileName: 'data_dictionary.csv', fields: DICTIONARY_FIELDS };
  const records = [...tables, dictionary].flatMap(({ fileName, fields }) =>
    fields.map((field) => ({ ...field, fileName })),
  );
  return { ...dictionary, records };
}

function getImagePath(photo) {
  return photo.files && `images/${photo.reference}.jpg`;
}
