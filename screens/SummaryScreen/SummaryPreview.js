import { useMemo, useState } from 'react';
import { PhotoViewer } from '../../components/photos/PhotoViewer';
import { indexByReference, listCitedReferences } from '../../models/reports/summaryCitations';
import { CitedPhotos } from './CitedPhotos';
import { SummaryText } from './SummaryText';

/** Shows `text` and the photos that it cites among `photos`, each of which opens full screen. */
export function SummaryPreview({ text, photos }) {
  const [openReference, setOpenReference] = useState(null);
  const photosByReference = useMemo(() => indexByReference(photos), [photos]);
  const citedPhotos = listCitedReferences(text).flatMap(
    (reference) => photosByReference.get(reference) ?? [],
  );
  const viewedPhoto = photosByReference.get(openReference);
  return (
    <>
      <SummaryText text={text} photosByReference={photosByReference} onOpen={setOpenReference} />
      {citedPhotos.length > 0 && <CitedPhotos photos={citedPhotos} onOpen={setOpenReference} />}
      {viewedPhoto && (
        <PhotoViewer
          photo={viewedPhoto}
          title={`Photo ${openReference}`}
          onClose={() => setOpenReference(null)}
        />
      )}
    </>
  );
}
