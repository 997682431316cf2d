import { createYielder } from '../../utils/createYielder';
import { splitIntoChunks } from '../../utils/splitIntoChunks';
import { sumBy } from '../../utils/sumBy';

/**
 * Streams one JSON object to `uri`: the properties of `header`, then one array for each
 * `{ key, ids, batchSize, loadBatch }` of `arrays`. `loadBatch(ids)` resolves to the array's
 * elements for those ids. Only one batch is in memory at a time.
 */
export async function writeJsonFile({ fileSystem, uri, header, arrays, onProgress, signal }) {
  const yieldIfDue = createYielder(signal);
  const totalIdCount = sumBy(arrays, ({ ids }) => ids.length);
  let writtenIdCount = 0;
  const writer = fileSystem.openWriter(uri);
  const writeText = (text) => writer.writeBytes(new TextEncoder().encode(text));

  async function writeElements({ ids, batchSize, loadBatch }) {
    let separator = '\n';
    for (const batchIds of splitIntoChunks(ids, batchSize)) {
      const elements = await loadBatch(batchIds);
      if (elements.length > 0) {
        writeText(separator + elements.map((element) => JSON.stringify(element)).join(',\n'));
        separator = ',\n';
      }
      writtenIdCount += batchIds.length;
      onProgress?.(writtenIdCount / totalIdCount);
      await yieldIfDue();
    }
  }

  try {
    const headerWithoutClosingBrace = JSON.stringify(header).slice(0, -1);
    writeText(headerWithoutClosingBrace);
    for (const array of arrays) {
      writeText(`,\n${JSON.stringify(array.key)}:[`);
      await writeElements(array);
      writeText('\n]');
    }
    writeText('}\n');
  } finally {
    writer.close();
  }
}
