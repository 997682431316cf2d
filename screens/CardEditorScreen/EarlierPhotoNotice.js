import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useAction } from '../../hooks/ui/useAction';
import { formatCaptureTime } from '../../models/captureTime';
import { getPhotoOriginFields, isEarlierPhoto } from '../../models/cards/photoOrigin';
import { applyPhotoOrigin } from '../../services/location/draftLocation';

/** Offers the time and position of the draft's first photo, if that was taken before the card. */
export function EarlierPhotoNotice({ draft }) {
  const [applyOrigin] = useAction((runtime) => applyPhotoOrigin(runtime, draft));
  const [photo] = draft.photos;
  if (!photo || !isEarlierPhoto(draft, photo)) {
    return null;
  }
  const { createdAt, utcOffsetMinutes } = getPhotoOriginFields(draft, photo);
  const time = formatCaptureTime(createdAt, utcOffsetMinutes, "d MMM yyyy 'at' HH:mm");
  return (
    <Notice message={`Photo P${photo.shortId} was taken earlier, on ${time}.`}>
      <Button title="Use photo’s time and place" variant="text" onPress={applyOrigin} />
    </Notice>
  );
}
