import { useAction } from '../../../hooks/ui/useAction';
import { getPhotoUri } from '../../../models/photos/photo';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

/** Offers the picked file of a pending `photo`, which no export holds. */
export function PendingPhotoNotice({ photo, isUndecodable }) {
  // The file is shared without a copy, so that this also works on a full disk.
  const [shareOriginal] = useAction(({ fileSystem, sharing }) =>
    sharing.shareFile({ uri: getPhotoUri(fileSystem, photo.id, 'source'), mimeType: 'image/jpeg' }),
  );
  return (
    <Notice
      tone={isUndecodable ? 'error' : 'info'}
      message={
        isUndecodable
          ? 'This photo could not be read, so exports leave it out.'
          : 'This photo is not ready for exports yet.'
      }
    >
      <Button title="Share original file" variant="text" onPress={shareOriginal} />
    </Notice>
  );
}
