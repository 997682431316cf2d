import { ActivityRow } from '../../components/ActivityRow';
import { CardRow } from '../../components/CardRow';

const STATUS_LABELS = {
  conflict: 'Conflict · imports as a copy',
  duplicate: 'Duplicate · skipped',
};

/** An incoming card or activity. `checkboxProps` go to ListRow, unless the item is a duplicate. */
export function PacketItemRow({ item, ...checkboxProps }) {
  const rowProps = {
    subtitle: STATUS_LABELS[item.status],
    ...(item.status !== 'duplicate' && checkboxProps),
  };
  return item.card ? (
    <CardRow card={item.card} timePattern="d MMM yyyy, HH:mm" {...rowProps} />
  ) : (
    <ActivityRow activity={item.activity} {...rowProps} />
  );
}
