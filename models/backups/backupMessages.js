import { format } from 'date-fns/format';
import { formatCount } from '../../utils/formatCount';
import { listCountTexts } from '../reports/reportItems';

export function formatBackupTime(timestamp) {
  return format(new Date(timestamp), 'd MMM yyyy, HH:mm');
}

/** Lists the counts that are not zero: "3 cards, 1 report and 5 photos". Without any, it returns ''. */
export function formatEntityCounts(counts) {
  // A line must not break between a number and its noun.
  const parts = listCountTexts(counts).map((part) => part.replace(' ', '\u00a0'));
  return parts.length < 2 ? parts.join('') : `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}`;
}

export function describeRestore(result) {
  const counts = formatEntityCounts(result);
  return counts ? `Restored ${counts}` : 'Restore finished';
}

/** Describes a result of getBackupState: "3 cards are not backed up". */
export function describeChangedCards({ lastBackupAt, changedCardCount }) {
  const subject = formatCount(changedCardCount, 'card is', 'cards are');
  return `${subject} ${lastBackupAt ? 'newer than the last backup' : 'not backed up'}`;
}
