import { useState } from 'react';
import { Text } from 'react-native';
import { Button } from '../../components/Button';
import { FormModal } from '../../components/FormModal';
import { GroupFields } from '../../components/GroupFields';
import { useAction } from '../../hooks/useAction';
import { useLabels } from '../../hooks/useLabels';
import { useUnmountToast } from '../../hooks/useUnmountToast';
import { setGroupOfCards } from '../../storage/bulkCardActions';
import { typography } from '../../theme';
import { formatCount } from '../../utils/formatCount';

const NO_GROUP = { groupId: null, subgroupId: null };

export function SetGroupModal({ title, cardIds, onDone, onClose }) {
  const labels = useLabels();
  const scheduleToast = useUnmountToast();
  const [chosenIds, setChosenIds] = useState(NO_GROUP);
  const countText = formatCount(cardIds.length, 'card');

  const [applyGroup, isApplying] = useAction(async ({ database, deviceId }, groupIds) => {
    await setGroupOfCards(database, cardIds, groupIds, deviceId);
    scheduleToast(`Updated ${countText}`);
    onDone();
  });

  return (
    <FormModal title={title} onClose={onClose}>
      <GroupFields {...chosenIds} onChange={setChosenIds} />
      <Text style={typography.caption}>
        This replaces the {labels.group} and {labels.subgroup} of every selected card.
      </Text>
      <Button
        title={`Apply to ${countText}`}
        disabled={chosenIds.groupId === null || isApplying}
        onPress={() => applyGroup(chosenIds)}
      />
      <Button
        title={`Clear ${labels.group} and ${labels.subgroup}`}
        variant="danger"
        disabled={isApplying}
        onPress={() => applyGroup(NO_GROUP)}
      />
    </FormModal>
  );
}
