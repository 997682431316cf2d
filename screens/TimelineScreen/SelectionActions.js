import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useBulkCardActions } from '../../hooks/cards/useCardSelection';
import { useLabels } from '../../hooks/settings/useSettings';
import { showSuccessToast } from '../../hooks/ui/toasts';
import { useAction } from '../../hooks/ui/useAction';
import { DEFAULT_LABELS } from '../../models/names';
import { deleteCards } from '../../services/cards/deleteCards';
import { confirmDestructiveAction } from '../../services/dialogs';
import { colors } from '../../theme';
import { formatCount } from '../../utils/formatCount';
import { ActionBar } from './ActionBar';
import { AddTagsModal } from './AddTagsModal';
import { ReportPicker } from './ReportPicker';
import { SetGroupModal } from './SetGroupModal';

/** The actions on the selected `cardIds`. `onDone` is called after one has changed stored data. */
export function SelectionActions({ cardIds, onDone }) {
  const navigation = useNavigation();
  const labels = useLabels();
  const { listSortedIds } = useBulkCardActions(cardIds);
  const [modal, setModal] = useState(null);
  const modalProps = { cardIds: modal?.cardIds, onDone, onClose: () => setModal(null) };
  // The user's own label keeps its letter case.
  const groupActionTitle = `Set ${labels.group === DEFAULT_LABELS.group ? 'group' : labels.group}`;

  const [openModal] = useAction(async (_, name) => {
    setModal({ name, cardIds: await listSortedIds() });
  });

  const [sharePacket] = useAction(async () => {
    const sortedIds = await listSortedIds();
    navigation.navigate('SharePacket', { cardIds: sortedIds, activityIds: [] });
  });

  const [confirmDeletion, isDeleting] = useAction(async (runtime) => {
    const countText = formatCount(cardIds.length, 'card');
    const isConfirmed = await confirmDestructiveAction(runtime, {
      title: `Delete ${countText}?`,
      message: 'The text and photos are removed from this phone and from your reports.',
    });
    if (isConfirmed) {
      await deleteCards(runtime, cardIds);
      showSuccessToast(`Deleted ${countText}`);
      onDone();
    }
  });

  const actions = [
    { title: 'Share packet', icon: 'share-outline', onPress: sharePacket },
    { title: groupActionTitle, icon: 'folder-outline', onPress: () => openModal('group') },
    { title: 'Tag', icon: 'pricetag-outline', onPress: () => openModal('tags') },
    {
      title: 'Delete',
      icon: 'trash-outline',
      color: colors.danger,
      isDestructive: true,
      onPress: confirmDeletion,
    },
    { title: 'Add to report', icon: 'document-text-outline', onPress: () => openModal('report') },
  ];

  return (
    <>
      <ActionBar actions={actions} disabled={cardIds.length === 0 || isDeleting} />
      {modal?.name === 'group' && <SetGroupModal title={groupActionTitle} {...modalProps} />}
      {modal?.name === 'tags' && <AddTagsModal {...modalProps} />}
      {modal?.name === 'report' && <ReportPicker {...modalProps} />}
    </>
  );
}
