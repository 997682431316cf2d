import { RowThumbnail } from '../photos/RowThumbnail';

const EVENT_ICONS = {
  start: 'play',
  pause: 'pause',
  resume: 'play',
  stop: 'stop',
  expire: 'alarm',
};

/** The first photo of `event`, otherwise the icon of its type. */
export function EventThumbnail({ event }) {
  return <RowThumbnail photos={event.photos} icon={EVENT_ICONS[event.type]} />;
}
