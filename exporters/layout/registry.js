/** Every report layout, in the order of Report Settings. */
export const LAYOUTS = [
  {
    key: 'compact',
    label: 'Compact',
    description: 'Text beside its photos, on few pages',
    usesPhotosPerRow: false,
  },
  {
    key: 'detailed',
    label: 'Detailed',
    description: 'Large photos under the text',
    usesPhotosPerRow: true,
  },
  {
    key: 'photo-log',
    label: 'Photo log',
    description: 'Six photos to a page, each with its details',
    usesPhotosPerRow: false,
  },
];

export function getLayout(key) {
  const layout = LAYOUTS.find((candidate) => candidate.key === key);
  if (!layout) {
    throw new Error(`Unknown layout: key=${key}`);
  }
  return layout;
}
