import { StyleSheet, TextInput, View } from 'react-native';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { colors, sharedStyles, sizes, spacing, typography } from '../../theme';

// Bounds the number of terms, each of which adds subqueries to the SQL statement.
const MAX_QUERY_LENGTH = 200;

export function SearchField({ text, onChangeText }) {
  return (
    <View style={[sharedStyles.panel, styles.field]}>
      <Icon name="search" color={colors.textSecondary} />
      <TextInput
        role="searchbox"
        aria-label="Search cards"
        placeholder="Search cards"
        placeholderTextColor={colors.textSecondary}
        value={text}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={[typography.body, styles.input]}
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          color={colors.textSecondary}
          label="Clear search"
          isDestructive
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    ...sharedStyles.row,
    margin: spacing.lg,
    marginBottom: spacing.sm,
    paddingLeft: spacing.md,
  },
  input: { flex: 1, minWidth: 0, minHeight: sizes.touchTarget },
});
