import { useState } from 'react';
import { Button } from '../../components/Button';
import { FormModal } from '../../components/FormModal';
import { TagInput } from '../../components/TagInput';
import { useAction } from '../../hooks/useAction';
import { useUnmountToast } from '../../hooks/useUnmountToast';
import { describeTaggingResult } from '../../models/taggingResult';
import { appendTags } from '../../models/tags';
import { addTagsToCards } from '../../storage/bulkCardActions';
import { formatCount } from '../../utils/formatCount';
import { UserError } from '../../utils/UserError';

export function AddTagsModal({ cardIds, onDone, onClose }) {
  const scheduleToast = useUnmountToast();
  const [fields, setFields] = useState({ tags: [], tagInput: '' });
  const cardCount = cardIds.length;
  const hasChanges = fields.tags.length > 0 || fields.tagInput.trim() !== '';

  const [applyTags, isApplying] = useAction(async ({ database, deviceId }) => {
    const tags = appendTags(fields.tags, fields.tagInput);
    if (tags.length === 0) {
      throw new UserError('Enter a tag first');
    }
    const { fullCardCount } = await addTagsToCards(database, cardIds, tags, deviceId);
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
