import { useState } from 'react';
import { Button } from '../../components/ui/Button';
import { FormScreen } from '../../components/ui/FormScreen';
import { LoadingState } from '../../components/ui/LoadingState';
import { Notice } from '../../components/ui/Notice';
import { OutcomeScreen } from '../../components/ui/OutcomeScreen';
import { Section } from '../../components/ui/Section';
import { useBackupsQuery } from '../../hooks/backups/useRestore';
import { getErrorMessage } from '../../hooks/ui/toasts';
import { BackupRow } from './BackupRow';
import { RestoreReview } from './RestoreReview';

const DEFAULT_ERROR_MESSAGE = 'The backup could not be read. Check that its drive is connected.';

/** Opens the picked `entries`, and lets the user choose if they hold several backups. */
export function BackupsView({ entries, onChooseAnother }) {
  const { data, error } = useBackupsQuery(entries);
  const [chosenBackup, setChosenBackup] = useState(null);

  if (error) {
    return (
      <OutcomeScreen
        icon="alert-circle-outline"
        title="This can’t be restored"
        message={getErrorMessage(error, DEFAULT_ERROR_MESSAGE)}
        footer={<Button title="Choose another" onPress={onChooseAnother} />}
      />
    );
  }
  if (!data) {
    return <LoadingState />;
  }

  const { backups, failures } = data;
  const failureNotices = failures.map((failure, index) => (
    <Notice
      key={index}
      tone="error"
      message={`“${failure.name}” is left out. ${getErrorMessage(failure.error, DEFAULT_ERROR_MESSAGE)}`}
    />
  ));
  const backup = backups.length === 1 ? backups[0] : chosenBackup;
  if (backup) {
    return (
      <RestoreReview
        backup={backup}
        onChooseAnother={chosenBackup ? () => setChosenBackup(null) : onChooseAnother}
      >
        {failureNotices}
      </RestoreReview>
    );
  }
  return (
    <FormScreen>
      <Section title="Choose a backup">
        {backups.map((choice, index) => (
          <BackupRow key={index} backup={choice} onPress={() => setChosenBackup(choice)} />
        ))}
      </Section>
      {failureNotices}
    </FormScreen>
  );
}
