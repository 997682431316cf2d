import { ActivityRow } from '../activities/ActivityRow';
import { CardRow } from './CardRow';

/** The dated row of `entity`, a card or an activity by `itemType`. Other props go to ListRow. */
export function EntityRow({ itemType, entity, ...rowProps }) {
  return itemType === 'card' ? (
    <CardRow card={entity} timePattern="d MMM yyyy, HH:mm" {...rowProps} />
  ) : (
    <ActivityRow activity={entity} {...rowProps} />
  );
}
