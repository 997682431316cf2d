import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Section } from '../../components/ui/Section';
import { TextField } from '../../components/ui/TextField';
import { parsePosition } from '../../models/reports/reportItems';
import { sharedStyles, spacing } from '../../theme';

/** Asks for a position from 1 to `itemCount`, and passes a valid one to `onSubmit`. */
export function PositionField({ itemCount, onSubmit }) {
  const [input, setInput] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const position = parsePosition(input, itemCount);

  function submitPosition() {
    setIsSubmitted(true);
    if (position !== null) {
      onSubmit(position);
    }
  }

  return (
    <Section
      title="Move to position"
      error={isSubmitted && position === null && `Enter a number from 1 to ${itemCount}`}
    >
      <View style={sharedStyles.row}>
        <TextField
          InputComponent={BottomSheetTextInput}
          label="Move to position"
          placeholder={`1 to ${itemCount}`}
          inputMode="numeric"
          value={input}
          style={sharedStyles.fill}
          onChangeText={setInput}
          onSubmitEditing={submitPosition}
        />
        <Button title="Move" style={styles.button} onPress={submitPosition} />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: spacing.xl } });
