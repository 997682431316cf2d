import { useState } from 'react';
import { useLabels } from '../../hooks/settings/useSettings';
import { ModalScreen } from '../ui/ModalScreen';
import { GroupOptionList } from './GroupOptionList';
import { GroupSelectFields } from './GroupSelectFields';

/**
 * The group and subgroup pickers with inline create. Calls `onChange({ groupId, subgroupId })`.
 * `FieldsComponent` shows the two values, with the props of GroupSelectFields.
 */
export function GroupFields({
  groupId,
  subgroupId,
  onChange,
  FieldsComponent = GroupSelectFields,
}) {
  const labels = useLabels();
  const [openLevel, setOpenLevel] = useState(null);

  function selectIds(groupIds) {
    onChange(groupIds);
    setOpenLevel(null);
  }

  return (
    <>
      <FieldsComponent groupId={groupId} subgroupId={subgroupId} onOpen={setOpenLevel} />
      {openLevel && (
        <ModalScreen title={labels[openLevel]} onClose={() => setOpenLevel(null)}>
          <GroupOptionList
            level={openLevel}
            groupId={groupId}
            subgroupId={subgroupId}
            onSelect={selectIds}
          />
        </ModalScreen>
      )}
    </>
  );
}
