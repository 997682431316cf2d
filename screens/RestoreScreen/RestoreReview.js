import { useState } from 'react';
import { Button } from '../../components/ui/Button';
import { FormScreen } from '../../components/ui/FormScreen';
import { JobProgress } from '../../components/ui/JobProgress';
import { Notice } from '../../components/ui/Notice';
import { Section } from '../../components/ui/Section';
import { useRestoreJob } from '../../hooks/backups/useRestore';
import { formatEntityCounts } from '../../models/backups/backupMessages';
import { formatCount } from '../../utils/formatCount';
import { BackupRow } from './BackupRow';
import { CountTable } from './CountTable';
import { MissingPhotosNotice } from './MissingPhotosNotice';
import { RestoreResult } from './RestoreResult';

/** Shows what restoring `backup` will add, and runs the restore. `children` are further notices. */
export function RestoreReview({ backup, onChooseAnother, children }) {
  const { startJob, cancelJob, isRunning, percent, result, errorMessage } = useRestoreJob(backup);
  const [isContinued, setIsContinued] = useState(false);
  const { counts, isFallback } = backup;
  const hasChanges = counts.appliesSettings || formatEntityCounts(counts) !== '';

  const isInterrupted = percent > 0;

  function startRestore() {
    setIsContinued(isInterrupted);
    startJob();
  }

  function renderFooter() {
    if (isRunning) {
      return <JobProgress title="Restoring…" percent={percent} onCancel={cancelJob} />;
    }

    return (
      <>
        {errorMessage !== null && <Notice tone="error" message={errorMessage} />}
        {errorMessage === null && isInterrupted && (
          <Notice message={`Stopped at ${percent}%. What was added is kept.`} />
        )}
        {hasChanges && (
          <Button title={isInterrupted ? 'Continue' : 'Restore'} onPress={startRestore} />
        )}
        {!isInterrupted && (
          <Button title="Choose another" variant="text" onPress={onChooseAnother} />
        )}
      </>
    );
  }

  if (result) {
    return <RestoreResult result={result} isContinued={isContinued} />;
  }
  return (
    <FormScreen footer={renderFooter()}>
      <BackupRow backup={backup} />
      {isFallback && (
        <Notice message="A later backup is incomplete or damaged. This is the one before it." />
      )}
      {children}
      <MissingPhotosNotice photoCount={counts.missingPhotoCount} />
      {counts.newerCardCount > 0 && (
        <Notice
          tone="error"
          message={`This backup holds a newer version of ${formatCount(counts.newerCardCount, 'card')}. To get it, delete the card on this phone and restore again.`}
        />
      )}
      {hasChanges ? (
        <Section
          title="Restore will add"
          hint={
            counts.existingCount > 0 &&
            `${formatCount(counts.existingCount, 'item is', 'items are')} already on this phone, and will not change.`
          }
        >
          <CountTable counts={counts} />
        </Section>
      ) : (
        counts.newerCardCount === 0 && (
          <Notice message="Everything in this backup is already on this phone." />
        )
      )}
      {hasChanges && !counts.appliesSettings && (
        <Notice message="This phone is already in use, so it keeps its own settings and letterhead." />
      )}
    </FormScreen>
  );
}
