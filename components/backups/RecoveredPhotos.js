import { useRecoveredPhotos } from '../../hooks/backups/useBackups';
import { formatCount } from '../../utils/formatCount';
import { Button } from '../ui/Button';
import { JobProgress } from '../ui/JobProgress';
import { Notice } from '../ui/Notice';

/** The button that adds recovered photos as cards. Without such photos it renders nothing. */
export function RecoveredPhotos() {
  const { photoCount, addJob } = useRecoveredPhotos();
  if (addJob.isRunning) {
    return (
      <JobProgress title="Adding photos…" percent={addJob.percent} onCancel={addJob.cancelJob} />
    );
  }
  if (photoCount === 0) {
    return null;
  }
  return (
    <>
      {addJob.errorMessage !== null && <Notice tone="error" message={addJob.errorMessage} />}
      <Button
        title={`Add ${formatCount(photoCount, 'recovered photo as a card', 'recovered photos as cards')}`}
        variant="secondary"
        onPress={addJob.startJob}
      />
    </>
  );
}
