import { useState } from 'react';
import { Text } from 'react-native';
import { GroupOptionList } from '../../components/cards/GroupOptionList';
import { GroupSelectFields } from '../../components/cards/GroupSelectFields';
import { Button } from '../../components/ui/Button';
import { FormScrollView } from '../../components/ui/FormScrollView';
import { ModalScreen } from '../../components/ui/ModalScreen';
import { useLabels } from '../../hooks/settings/useSettings';
import { useUnmountToast } from '../../hooks/ui/toasts';
import { useAction } from '../../hooks/ui/useAction';
import { useBlurListener } from '../../hooks/ui/useBlurListener';
import { setGroupOfCards } from '../../storage/cards';
import { typography } from '../../theme';
import { formatCount } from '../../utils/formatCount';

const NO_GROUP = { groupId: null, subgroupId: null };

export function SetGroupModal({ title, cardIds, onDone, onClose }) {
  const labels = useLabels();
  const scheduleToast = useUnmountToast();
  const [selectedIds, setSelectedIds] = useState(NO_GROUP);
  const [openLevel, setOpenLevel] = useState(null);
  const countText = formatCount(cardIds.length, 'card');
  useBlurListener(onClose);

  const [applyGroup, isApplying] = useAction(async ({ database, deviceId }, groupIds) => {
    await setGroupOfCards(database, cardIds, groupIds, deviceId);
    scheduleToast(`Updated ${countText}`);
    onDone();
  });

  function selectIds(groupIds) {
    setSelectedIds(groupIds);
    setOpenLevel(null);
  }

  // The list replaces the form in the same native modal, because NativeModal cannot be nested.
  if (openLevel) {
    return (
      <ModalScreen title={labels[openLevel]} onClose={() => setOpenLevel(null)}>
        <GroupOptionList level={openLevel} {...selectedIds} onSelect={selectIds} />
      </ModalScreen>
    );
  }
  return (
    <ModalScreen title={title} onClose={onClose}>
      <FormScrollView>
        <GroupSelectFields {...selectedIds} onOpen={setOpenLevel} />
        <Text style={typography.caption}>
          This replaces the {labels.group} and {labels.subgroup} of every selected card.
        </Text>
        <Button
          title={`Apply to ${countText}`}
          disabled={selectedIds.groupId === null || isApplying}
          onPress={() => applyGroup(selectedIds)}
        />
        <Button
          title={`Clear ${labels.group} and ${labels.subgroup}`}
          variant="danger"
          disabled={isApplying}
          onPress={() => applyGroup(NO_GROUP)}
        />
      </FormScrollView>
    </ModalScreen>
  );
}
