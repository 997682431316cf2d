import { Button } from './Button';
import { ExportProgress } from './ExportProgress';
import { Notice } from './Notice';

/**
 * The controls of `exportJob`, a result of useExportJob: its progress while it runs, otherwise its
 * last error above the button that starts it. Other props go to that Button.
 */
export function ExportFooter({ exportJob, ...buttonProps }) {
  const { isRunning, percent, errorMessage, startExport, cancelExport } = exportJob;
  if (isRunning) {
    return <ExportProgress percent={percent} onCancel={cancelExport} />;
  }
  return (
    <>
      {errorMessage !== null && <Notice tone="error" message={errorMessage} />}
      <Button icon="share-outline" onPress={startExport} {...buttonProps} />
    </>
  );
}
