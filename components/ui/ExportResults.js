import { StyleSheet, Text, View } from 'react-native';
import { useAction } from '../../hooks/ui/useAction';
import { colors, sharedStyles, spacing, typography } from '../../theme';
import { formatCount } from '../../utils/formatCount';
import { formatFileSize } from '../../utils/formatFileSize';
import { Button } from './Button';
import { Icon } from './Icon';
import { Section } from './Section';

/**
 * Lists exported `files`, each with its size, the messages in its optional `omissions`, Share and, if
 * `canPreview`, Preview.
 */
export function ExportResults({ files, hint, canPreview = true }) {
  const [previewFile] = useAction(({ sharing }, file) => sharing.previewFile(file));
  const [shareFile] = useAction(({ sharing }, file) => sharing.shareFile(file));
  return (
    <Section
      title="Ready to share"
      detail={files.length > 1 && `${formatCount(files.length, 'file')}, one at a time`}
      hint={hint}
    >
      {files.map((file) => (
        <View key={file.uri} style={[sharedStyles.panel, styles.file]}>
          <View style={styles.description}>
            {file.omissions?.length > 0 ? (
              <Icon name="alert-circle" size={32} />
            ) : (
              <Icon name="checkmark-circle" size={32} color={colors.success} />
            )}
            <View style={styles.lines}>
              <Text style={typography.title}>{file.name}</Text>
              <Text style={typography.caption}>{formatFileSize(file.byteCount)}</Text>
            </View>
          </View>
          {file.omissions?.map((message) => (
            <Text key={message} role="alert" style={typography.body}>
              {message}
            </Text>
          ))}
          <View style={sharedStyles.wrappingRow}>
            {canPreview && (
              <Button
                title="Preview"
                label={`Preview ${file.name}`}
                icon="eye-outline"
                variant="secondary"
                style={styles.button}
                onPress={() => previewFile(file)}
              />
            )}
            <Button
              title="Share"
              label={`Share ${file.name}`}
              icon="share-outline"
              style={styles.button}
              onPress={() => shareFile(file)}
            />
          </View>
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  file: { gap: spacing.md, padding: spacing.md },
  description: { ...sharedStyles.row, gap: spacing.md },
  lines: { flex: 1, gap: spacing.xs },
  button: { flexGrow: 1 },
});
