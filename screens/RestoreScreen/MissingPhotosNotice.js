import { Notice } from '../../components/ui/Notice';
import { formatCount } from '../../utils/formatCount';

export function MissingPhotosNotice({ photoCount }) {
  if (photoCount === 0) {
    return null;
  }
  return (
    <Notice
      tone="error"
      message={`${formatCount(photoCount, 'photo is', 'photos are')} missing or damaged. The cards are kept, and a later restore can fill the photos in.`}
    />
  );
}
