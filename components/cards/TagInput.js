import { useState } from 'react';
import { View } from 'react-native';
import { useKnownTags } from '../../hooks/cards/useCards';
import {
  appendTags,
  listTagOptions,
  MAX_TAG_COUNT,
  removeTag,
  splitTagInput,
} from '../../models/cards/tags';
import { sharedStyles } from '../../theme';
import { ChipButton } from '../ui/ChipButton';
import { Section } from '../ui/Section';
import { TextField } from '../ui/TextField';

/**
 * Edits `tags`, and `tagInput`, the text that is not a tag yet. Calls `onChange({ tags, tagInput })`.
 * The caller saves `appendTags(tags, tagInput)`, so that a tag without its comma is not lost.
 * The tags of the optional `groupId` are suggested first.
 */
export function TagInput({ groupId, tags, tagInput, onChange }) {
  const options = listTagOptions(useKnownTags(groupId), tags, tagInput);
  // A double tap must not add the tag again that its first tap removed.
  const [lastRemovedTag, setLastRemovedTag] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);

  /** Adds the tags of `completedInput`. If they are rejected, the field holds `typedText`. */
  function addTags({ completedInput, partialTag = '' }, typedText = tagInput) {
    try {
      onChange({ tags: appendTags(tags, completedInput), tagInput: partialTag });
      setErrorMessage(null);
    } catch (error) {
      onChange({ tags, tagInput: typedText });
      setErrorMessage(error.message);
    }
  }

  function deselectTag(tag) {
    setLastRemovedTag(tag);
    onChange({ tags: removeTag(tags, tag), tagInput });
    setErrorMessage(null);
  }

  // The chips are above the field, where the keyboard cannot cover them.
  return (
    <Section title="Tags" detail={tags.length > 0 && `${tags.length} of ${MAX_TAG_COUNT}`}>
      {options.length > 0 && (
        <View style={sharedStyles.wrappingRow}>
          {options.map(({ tag, isSelected }) => (
            <ChipButton
              key={`${isSelected}:${tag}`}
              title={tag}
              label={`${isSelected ? 'Remove' : 'Add'} tag ${tag}`}
              trailingIcon={isSelected ? 'close' : 'add'}
              isActive={isSelected}
              isDestructive={isSelected || tag === lastRemovedTag}
              onPress={() => (isSelected ? deselectTag(tag) : addTags({ completedInput: tag }))}
            />
          ))}
        </View>
      )}
      <TextField
        label="New tag"
        placeholder="Add tags, separated by commas"
        value={tagInput}
        error={errorMessage}
        onChangeText={(typedText) => addTags(splitTagInput(typedText), typedText)}
        onSubmitEditing={() => addTags({ completedInput: tagInput })}
        submitBehavior={tagInput === '' ? 'blurAndSubmit' : 'submit'}
        autoCapitalize="none"
        returnKeyType="done"
      />
    </Section>
  );
}
