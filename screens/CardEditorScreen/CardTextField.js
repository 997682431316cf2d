import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Section } from '../../components/ui/Section';
import { TextField } from '../../components/ui/TextField';
import { getTextLengthError } from '../../models/cards/card';
import { getMissingShortIds, getReferencedShortIds } from '../../models/photos/photoReferences';
import { LinkedText } from './LinkedText';

const MIN_HEIGHT = 128;
// Longer text scrolls inside the field, which keeps the cursor above the keyboard.
const MAX_FOCUSED_HEIGHT = 200;

/** The card's text. While it is not being edited, each photo reference in it is a link. */
export function CardTextField({
  text,
  photos,
  inputRef,
  autoFocus,
  onChangeText,
  onMoveCursor,
  onOpenPhoto,
}) {
  const [isFocused, setIsFocused] = useState(false);

  const photosByShortId = new Map(photos.map((photo) => [photo.shortId, photo]));
  const missingShortIds = getMissingShortIds(text, photos);
  // A TextInput cannot hold links, so LinkedText covers it.
  const isShowingLinks =
    !isFocused && getReferencedShortIds(text).some((shortId) => photosByShortId.has(shortId));

  return (
    <Section error={getTextLengthError(text) ?? describeMissingPhotos(missingShortIds)}>
      <View>
        <TextField
          ref={inputRef}
          label="Card text"
          placeholder="What do you see? Type [P1] to link photo 1."
          multiline
          autoFocus={autoFocus}
          value={text}
          onChangeText={onChangeText}
          onSelectionChange={({ nativeEvent }) =>
            isFocused && onMoveCursor(nativeEvent.selection.end)
          }
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={isShowingLinks && styles.coveredField}
          inputStyle={[styles.text, isFocused && styles.focusedInput]}
        />
        {isShowingLinks && (
          <LinkedText
            text={text}
            photosByShortId={photosByShortId}
            style={styles.text}
            onOpenPhoto={onOpenPhoto}
            onEdit={() => inputRef.current.focus()}
          />
        )}
      </View>
    </Section>
  );
}

function describeMissingPhotos(shortIds) {
  const names = shortIds.map((shortId) => `P${shortId}`).join(', ');
  return names && `This card has no photo ${names}`;
}

const styles = StyleSheet.create({
  text: { minHeight: MIN_HEIGHT },
  focusedInput: { maxHeight: MAX_FOCUSED_HEIGHT },
  coveredField: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
