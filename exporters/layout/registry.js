import { compactLayout } from './compactLayout';
import { detailedLayout } from './detailedLayout';
import { photoLogLayout } from './photoLogLayout';

/**
 * Every report layout, in the order of Report Settings. A layout is
 * `{ key, label, description, usesPhotosPerRow, buildBlocks(document, page, signal) }`, and
 * `buildBlocks` resolves to everything that follows the opening page.
 */
export const LAYOUTS = [compactLayout, detailedLayout, photoLogLayout];

export function getLayout(key) {
  const layout = LAYOUTS.find((candidate) => candidate.key === key);
  if (!layout) {
    throw new Error(`Unknown layout: key=${key}`);
  }
  return layout;
}
