import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { TextField } from '../../components/ui/TextField';
import { useCursorInsertion } from '../../hooks/ui/useCursorInsertion';
import { sharedStyles, spacing } from '../../theme';
import { insertWord } from '../../utils/insertWord';
import { CitationPicker } from './CitationPicker';
import { SummaryFooter } from './SummaryFooter';

/** The text field fills the space above the keyboard and scrolls itself, so the cursor stays visible. */
export function SummaryEditor({ form, items }) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { setCursorOffset, insertAtCursor } = useCursorInsertion(form.text, insertWord);

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function citePhoto(photo) {
    form.changeText(insertAtCursor(photo.reference), [photo]);
    setIsPickerOpen(false);
  }

  const footer = (
    <SummaryFooter form={form}>
      {form.photos.length > 0 && (
        <Button
          title="Cite photo"
          icon="image-outline"
          variant="secondary"
          style={sharedStyles.fill}
          onPress={openPicker}
        />
      )}
    </SummaryFooter>
  );

  return (
    <Screen footer={footer} errorMessage={form.draftErrorMessage}>
      <TextField
        label="Summary text"
        placeholder="What should the reader know first? Start a line with - for a bullet."
        multiline
        autoFocus
        value={form.text}
        onChangeText={(text) => form.changeText(text)}
        onSelectionChange={({ nativeEvent }) => setCursorOffset(nativeEvent.selection.end)}
        style={styles.field}
        inputStyle={sharedStyles.fill}
      />
      {isPickerOpen && (
        <CitationPicker items={items} onSelect={citePhoto} onClose={() => setIsPickerOpen(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, marginHorizontal: spacing.lg, marginVertical: spacing.md },
});
