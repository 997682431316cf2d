import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { useAction } from '../../hooks/ui/useAction';
import { getSpansByShortId } from '../../models/photos/photoSpans';
import { confirmDestructiveAction } from '../../services/dialogs';
import { colors, sharedStyles, spacing, typography } from '../../theme';
import { Button } from '../ui/Button';
import { ModalScreen } from '../ui/ModalScreen';
import { PhotoImage } from './PhotoImage';

/**
 * Shows `photo` full screen. With `text`, it lists the spans that reference the photo.
 * `onInsertReference` and `onRemove` each add their button; Remove asks first.
 */
export function PhotoViewer({
  photo,
  title = `Photo P${photo.shortId}`,
  text,
  onInsertReference,
  onRemove,
  onClose,
}) {
  const spans = getSpansByShortId(text ?? '').get(photo.shortId) ?? [];
  const [confirmRemove] = useAction(async (runtime) => {
    const dialog = { title: `Remove photo P${photo.shortId}?`, confirmLabel: 'Remove' };
    if (await confirmDestructiveAction(runtime, dialog)) {
      await onRemove();
    }
  });

  return (
    <ModalScreen title={title} onClose={onClose}>
      <PhotoImage photo={photo} rendition="full" contentFit="contain" style={styles.photo} />
      {text !== undefined && (
        <ScrollView style={styles.spanList} contentContainerStyle={styles.spanListContent}>
          <Text style={typography.label}>
            {spans.length > 0 ? 'Referenced in the text' : 'Not referenced in the text yet'}
          </Text>
          {spans.map((span, index) => (
            <View key={index} style={styles.span}>
              <Text style={typography.body}>{span}</Text>
            </View>
          ))}
        </ScrollView>
      )}
      {(onInsertReference || onRemove) && (
        <View style={styles.actions}>
          {onRemove && <Button title="Remove" variant="danger" onPress={confirmRemove} />}
          {onInsertReference && (
            <Button
              title="Insert reference"
              style={sharedStyles.fill}
              onPress={onInsertReference}
            />
          )}
        </View>
      )}
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, backgroundColor: colors.text },
  spanList: { flexGrow: 0, maxHeight: '30%' },
  spanListContent: { gap: spacing.sm, padding: spacing.lg },
  span: { paddingLeft: spacing.md, borderLeftColor: colors.primary, borderLeftWidth: 3 },
  actions: { ...sharedStyles.row, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
