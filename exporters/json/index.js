import { indexById } from '../../utils/indexById';
import { throwIfAborted } from '../../utils/throwIfAborted';
import { listDocumentPhotos } from '../buildReportDocument';
import { describeOutputFile } from '../describeOutputFile';
import { estimateDataByteCount } from '../estimateDataByteCount';
import { writeZipVolumes, ZIP_FILE_TYPE } from '../writeZipVolumes';
import { buildPhotoEntry } from './photoEntries';
import { serializeData } from './serializeData';
import { splitDataArchive } from './splitDataArchive';

export const jsonExporter = {
  format: 'json',
  label: 'JSON',
  description: 'Structured data for a team database or analytics tool',
  options: [
    {
      key: 'includePhotos',
      label: 'Include photos',
      description: 'A zip with the full-size photos',
    },
  ],
  usesOriginals: (options) => Boolean(options.includePhotos),
  estimateByteCount,
  writeFiles,
};

function estimateByteCount(document, options) {
  return estimateDataByteCount(document.items, {
    perFile: 900,
    perRecord: 850,
    perPhoto: 400,
    textCopyCount: 1,
    renditions: options?.includePhotos ? ['full'] : [],
  });
}

async function writeFiles({ document, options, adapters, outputDirectory, onProgress, signal }) {
  const { fileSystem } = adapters;
  const { fileBaseName } = document;
  throwIfAborted(signal);
  if (options?.includePhotos) {
    return writeZipVolumes({
      fileSystem,
      outputDirectory,
      fileBaseName,
      fileType: ZIP_FILE_TYPE,
      volumes: buildVolumes(document),
      onProgress,
      signal,
    });
  }
  const file = describeOutputFile(outputDirectory, `${fileBaseName}.json`, 'application/json');
  const text = renderJson(document, { includePhotos: false });
  await fileSystem.writeBytes(file.uri, new TextEncoder().encode(text));
  onProgress?.(1);
  return [file];
}

function buildVolumes(document) {
  const photoEntries = listDocumentPhotos(document).map(getPhotoEntry).filter(Boolean);
  return splitDataArchive({ text: renderJson(document, { includePhotos: true }) }, photoEntries);
}

function getPhotoEntry(documentPhoto) {
  return documentPhoto.files && buildPhotoEntry(documentPhoto.id, documentPhoto.files.full);
}

function renderJson(document, { includePhotos }) {
  const { content, labels, exportedAt } = document;
  const photosById = indexById(listDocumentPhotos(document));

  function getPhotoFields({ id }) {
    const photo = photosById.get(id);
    const entry = includePhotos ? getPhotoEntry(photo) : null;
    return { reference: photo.reference, file: entry?.name ?? null };
  }

  const entities = {
    cards: content.items.flatMap((item) => item.card ?? []),
    activities: content.items.flatMap((item) => item.activity ?? []),
    reportContents: [{ ...content, summary: document.summaryText ? content.summary : null }],
  };
  const data = serializeData(entities, {
    exportedAt: exportedAt?.utc ?? null,
    labels,
    getPhotoFields,
  });
  return `${JSON.stringify(data, null, 2)}\n`;
}
