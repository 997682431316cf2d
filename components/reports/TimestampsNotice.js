import { Notice } from '../ui/Notice';

export function TimestampsNotice() {
  return <Notice message="Timestamps omitted" />;
}
