import { useState } from 'react';
import { TagInput } from '../../components/cards/TagInput';
import { Button } from '../../components/ui/Button';
import { FormModal } from '../../components/ui/FormModal';
import { useBulkCardActions } from '../../hooks/cards/useCardSelection';
import { useUnmountToast } from '../../hooks/ui/toasts';
import { useAction } from '../../hooks/ui/useAction';
import { describeTaggingResult, appendTags } from '../../models/cards/tags';
import { formatCount } from '../../utils/formatCount';
import { UserError } from '../../utils/UserError';

export function AddTagsModal({ cardIds, onDone, onClose }) {
  const { addTags } = useBulkCardActions(cardIds);
  const scheduleToast = useUnmountToast();
  const [fields, setFields] = useState({ tags: [], tagInput: '' });
  const cardCount = cardIds.length;
  const hasChanges = fields.tags.length > 0 || fields.tagInput.trim() !== '';

  const [applyTags, isApplying] = useAction(async () => {
    const tags = appendTags(fields.tags, fields.tagInput);
    if (tags.length === 0) {
      throw new UserError('Enter a tag first');
    }
    const { fullCardCount } = await addTags(tags);
    scheduleToast(describeTaggingResult({ cardCount, fullCardCount, tagCount: tags.length }));
    onDone();
  });

  return (
    <FormModal title="Add tags" hasChanges={hasChanges} onClose={onClose}>
      <TagInput {...fields} onChange={setFields} />
      <Button
        title={`Tag ${formatCount(cardCount, 'card')}`}
        disabled={isApplying}
        onPress={applyTags}
      />
    </FormModal>
  );
}
