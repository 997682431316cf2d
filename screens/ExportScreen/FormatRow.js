import { StyleSheet, Text, View } from 'react-native';
import { Icon } from '../../components/ui/Icon';
import { Touchable } from '../../components/ui/Touchable';
import { colors, sharedStyles, spacing, typography } from '../../theme';
import { formatFileSize } from '../../utils/formatFileSize';

/**
 * The radio button of `exporter`, with its estimated `byteCount` unless that is 0. While it is
 * selected it also shows `children`, its options.
 */
export function FormatRow({ exporter, byteCount, isSelected, disabled, onSelect, children }) {
  return (
    <View style={[sharedStyles.panel, isSelected && styles.selectedPanel]}>
      <Touchable
        role="radio"
        aria-checked={isSelected}
        disabled={disabled}
        style={styles.row}
        onPress={onSelect}
      >
        <Icon name={isSelected ? 'radio-button-on' : 'radio-button-off'} />
        <View style={styles.lines}>
          <View style={styles.titleLine}>
            <Text style={typography.title}>{exporter.label}</Text>
            {byteCount > 0 && (
              <Text style={typography.label}>about {formatFileSize(byteCount)}</Text>
            )}
          </View>
          <Text style={typography.caption}>{exporter.description}</Text>
        </View>
      </Touchable>
      {isSelected && (
        <View aria-hidden={disabled} style={disabled && styles.disabledOptions}>
          {children}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  selectedPanel: { borderColor: colors.accent },
  row: { ...sharedStyles.row, gap: spacing.md, padding: spacing.md },
  lines: { flex: 1, gap: spacing.xs },
  titleLine: { ...sharedStyles.wrappingRow, justifyContent: 'space-between', rowGap: 0 },
  disabledOptions: { ...sharedStyles.disabled, pointerEvents: 'none' },
});
