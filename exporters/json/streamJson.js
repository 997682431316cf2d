import { createYielder } from '../../utils/createYielder';
import { splitIntoChunks } from '../../utils/splitIntoChunks';
import { sumBy } from '../../utils/sumBy';

/**
 * Streams one JSON object to `writeBytes`: the properties of `header`, then one array for each
 * `{ key, ids, batchSize, loadBatch }` of `arrays`. `loadBatch(ids)` resolves to the array's
 * elements for those ids. Only one batch is in memory at a time.
 */
export async function streamJson({ header, arrays, writeBytes, onProgress, signal }) {
  const yieldIfDue = createYielder(signal);
  const totalIdCount = sumBy(arrays, ({ ids }) => ids.length);
  let writtenIdCount = 0;
  const writeText = (text) => writeBytes(new TextEncoder().encode(text));

  async function writeElements({ ids, batchSize, loadBatch }) {
    let separator = '\n';
    for (const batchIds of splitIntoChunks(ids, batchSize)) {
      const elements = await loadBatch(batchIds);
      if (elements.length > 0) {
        await writeText(separator + elements.map((element) => JSON.stringify(element)).join(',\n'));
        separator = ',\n';
      }
      writtenIdCount += batchIds.length;
      onProgress?.(writtenIdCount / totalIdCount);
      await yieldIfDue();
    }
  }

  const headerWithoutClosingBrace = JSON.stringify(header).slice(0, -1);
  await writeText(headerWithoutClosingBrace);
  for (const array of arrays) {
    await writeText(`,\n${JSON.stringify(array.key)}:[`);
    await writeElements(array);
    await writeText('\n]');
  }
  await writeText('}\n');
}
