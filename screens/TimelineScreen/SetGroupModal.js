import { useState } from 'react';
import { Text } from 'react-native';
import { GroupOptionList } from '../../components/cards/GroupOptionList';
import { GroupSelectFields } from '../../components/cards/GroupSelectFields';
import { Button } from '../../components/ui/Button';
import { FormScrollView } from '../../components/ui/FormScrollView';
import { ModalScreen } from '../../components/ui/ModalScreen';
import { useBulkCardActions } from '../../hooks/cards/useCardSelection';
import { useLabels } from '../../hooks/settings/useSettings';
import { useUnmountToast } from '../../hooks/ui/toasts';
import { useAction } from '../../hooks/ui/useAction';
import { useBlurListener } from '../../hooks/ui/useBlurListener';
import { typography } from '../../theme';
import { formatCount } from '../../utils/formatCount';

const NO_GROUP = { groupId: null, subgroupId: null };

export function SetGroupModal({ title, cardIds, onDone, onClose }) {
  const labels = useLabels();
  const scheduleToast = useUnmountToast();
  const { setGroup } = useBulkCardActions(cardIds);
  const [selectedIds, setSelectedIds] = useState(NO_GROUP);
  const [isCleared, setIsCleared] = useState(false);
  const [openLevel, setOpenLevel] = useState(null);
  const countText = formatCount(cardIds.length, 'card');
  useBlurListener(onClose);

  const [applyGroup, isApplying] = useAction(async () => {
    await setGroup(selectedIds);
    scheduleToast(`Updated ${countText}`);
    onDone();
  });

  function selectIds(groupIds) {
    setSelectedIds(groupIds);
    setIsCleared(false);
    setOpenLevel(null);
  }

  function clearIds() {
    setSelectedIds(NO_GROUP);
    setIsCleared(true);
  }

  // The list replaces the form in the same native modal, because ModalScreen cannot be nested.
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
          This {isCleared ? 'removes' : 'replaces'} the {labels.group} and {labels.subgroup} of
          every selected card.
        </Text>
        <Button
          title={`Apply to ${countText}`}
          // It replaces stored names, and appears where the list of names was pressed.
          isDestructive
          disabled={(selectedIds.groupId === null && !isCleared) || isApplying}
          onPress={applyGroup}
        />
        <Button
          title={`Clear ${labels.group} and ${labels.subgroup}`}
          variant="danger"
          disabled={isCleared || isApplying}
          onPress={clearIds}
        />
      </FormScrollView>
    </ModalScreen>
  );
}
