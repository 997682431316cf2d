import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { Button } from '../../components/ui/Button';
import { showSuccessToast } from '../../hooks/ui/toasts';
import { useAction } from '../../hooks/ui/useAction';
import { confirmDestructiveAction } from '../../services/dialogs';
import { deleteAllData } from '../../services/settings/deleteAllData';

const CONFIRMATION = {
  title: 'Delete all data?',
  message:
    'Every card, photo, activity, report and setting is removed from this phone. This cannot be undone, so export what you need first.',
  confirmLabel: 'Delete everything',
};

export function DeleteAllDataButton({ disabled }) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const [isConfirmed, setIsConfirmed] = useState(false);

  const [confirmDeletion, isRunning] = useAction(async (runtime) => {
    setIsConfirmed(false);
    if (!(await confirmDestructiveAction(runtime, CONFIRMATION))) {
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
