import { RowThumbnail } from './RowThumbnail';

const EVENT_ICONS = {
  start: 'play-outline',
  pause: 'pause-outline',
  resume: 'play-outline',
  stop: 'stop-outline',
  expire: 'alarm-outline',
};

/** The first photo of `event`, otherwise the icon of its type. */
export function EventThumbnail({ event }) {
  return <RowThumbnail photos={event.photos} icon={EVENT_ICONS[event.type]} />;
}
