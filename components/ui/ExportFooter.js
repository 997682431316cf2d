import { Button } from './Button';
import { JobProgress } from './JobProgress';
import { Notice } from './Notice';

/**
 * The controls of `exportJob`, a result of useJob: its progress while it runs, otherwise its
 * last error, or a notice if its result `isOutdated`, above the button that starts it. Other props
 * go to that Button.
 */
export function ExportFooter({ exportJob, ...buttonProps }) {
  const { isRunning, percent, errorMessage, isOutdated, startJob, cancelJob } = exportJob;
  if (isRunning) {
    return <JobProgress title="Exporting…" percent={percent} onCancel={cancelJob} />;
  }
  return (
    <>
      {errorMessage !== null && <Notice tone="error" message={errorMessage} />}
      {isOutdated && <Notice message="Your last export is outdated. Export again." />}
      <Button icon="share-outline" onPress={startJob} {...buttonProps} />
    </>
  );
}
