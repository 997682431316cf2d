import { useState } from 'react';
import { useLabels } from '../../hooks/settings/useSettings';
import { ModalScreen } from '../ui/ModalScreen';
import { GroupOptionList } from './GroupOptionList';
import { GroupSelectFields } from './GroupSelectFields';

/** The group and subgroup pickers with inline create. Calls `onChange({ groupId, subgroupId })`. */
export function GroupFields({ groupId, subgroupId, onChange }) {
  const labels = useLabels();
  const [openLevel, setOpenLevel] = useState(null);

  function selectIds(groupIds) {
    onChange(groupIds);
    setOpenLevel(null);
  }

  return (
    <>
      <GroupSelectFields groupId={groupId} subgroupId={subgroupId} onOpen={setOpenLevel} />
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
