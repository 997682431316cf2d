import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { Button } from '../../components/ui/Button';
import { useStartBackup } from '../../hooks/backups/useBackups';
import { showSuccessToast } from '../../hooks/ui/toasts';
import { useAction } from '../../hooks/ui/useAction';
import { askToDeleteAllData } from '../../services/settings/askToDeleteAllData';
import { deleteAllData } from '../../services/settings/deleteAllData';

export function DeleteAllDataButton({ disabled }) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const startBackup = useStartBackup();
  const [isConfirmed, setIsConfirmed] = useState(false);

  const [confirmDeletion, isRunning] = useAction(async (runtime) => {
    setIsConfirmed(false);
    const choice = await askToDeleteAllData(runtime);
    if (choice === 'backUp') {
      await startBackup();
    }
    if (choice !== 'delete') {
      return;
    }
    setIsConfirmed(true);
    await deleteAllData(runtime);
    // Cached queries and the state of the tabs, such as the search text, also hold user data.
    navigation.reset({ routes: [{ name: 'Timeline' }] });
    await queryClient.resetQueries();
    showSuccessToast('All data deleted');
  });

  return (
    <Button
      title={isRunning && isConfirmed ? 'Deleting…' : 'Delete all data'}
      icon="trash-outline"
      variant="danger"
      disabled={disabled || isRunning}
      onPress={confirmDeletion}
    />
  );
}
