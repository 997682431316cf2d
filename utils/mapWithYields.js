import { createYielder } from './createYielder';

/** Like `values.map(mapValue)`, in time slices. Rejects if `signal` is aborted. */
export async function mapWithYields(values, mapValue, signal) {
  const yieldIfDue = createYielder(signal);
  const results = [];
  for (const [index, value] of values.entries()) {
    results.push(mapValue(value, index));
    await yieldIfDue();
  }
  return results;
}
