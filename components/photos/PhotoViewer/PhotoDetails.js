import { useMemo } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { MAX_CAPTION_LENGTH } from '../../../models/photos/photo';
import { getSpansByShortId } from '../../../models/photos/photoSpans';
import { colors, spacing, typography } from '../../../theme';
import { TextField } from '../../ui/TextField';

/**
 * The caption of `photo`, editable with `onChangeCaption`. With `text`, it also lists the spans that
 * reference the photo. `children` come first.
 */
export function PhotoDetails({ photo, text, onChangeCaption, children }) {
  const spansByShortId = useMemo(() => getSpansByShortId(text ?? ''), [text]);
  const spans = spansByShortId.get(photo.shortId) ?? [];
  const caption = photo.caption ?? '';

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.details}
      contentContainerStyle={styles.content}
    >
      {children}
      {onChangeCaption ? (
        <TextField
          label="Caption"
          placeholder="Add a caption"
          value={caption}
          maxLength={MAX_CAPTION_LENGTH}
          hint={caption.length >= MAX_CAPTION_LENGTH && `Maximum ${MAX_CAPTION_LENGTH} characters`}
          returnKeyType="done"
          onChangeText={onChangeCaption}
        />
      ) : (
        <Text style={caption ? typography.body : typography.caption}>
          {caption || 'No caption'}
        </Text>
      )}
      {text !== undefined && (
        <View style={styles.spanList}>
          <Text style={typography.label}>
            {spans.length > 0 ? 'Referenced in the text' : 'Not referenced in the text yet'}
          </Text>
          {spans.map((span, index) => (
            <View key={index} style={styles.span}>
              <Text style={typography.body}>{span}</Text>
            </View>
          ))}
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  details: { flexGrow: 0, maxHeight: '32%' },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  // The height of one span is reserved, so that the photo does not move on most swipes.
  spanList: { gap: spacing.sm, minHeight: 48 },
  span: { paddingLeft: spacing.md, borderLeftColor: colors.primary, borderLeftWidth: 3 },
});
