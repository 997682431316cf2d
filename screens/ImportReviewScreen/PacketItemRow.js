import { EntityRow } from '../../components/cards/EntityRow';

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
  return <EntityRow itemType={item.itemType} entity={item.card ?? item.activity} {...rowProps} />;
}
