import { Notice } from '../ui/Notice';

/** Stays on screen for as long as `report` has timestamps turned off. */
export function TimestampsNotice({ report }) {
  return report.includeTimestamps ? null : <Notice message="Timestamps omitted" />;
}
