import { StyleSheet, Text, View } from 'react-native';
import { sharedStyles, spacing, typography } from '../../theme';

/** Labels `children` with a `title`, an optional `detail` at its right, and a `hint` or `error` below. */
export function Section({ title, detail, hint, error, style, children }) {
  return (
    <View style={[styles.section, style]}>
      {Boolean(title) && (
        <View style={sharedStyles.row}>
          <Text style={[typography.label, sharedStyles.fill]} numberOfLines={1}>
            {title}
          </Text>
          {Boolean(detail) && <Text style={typography.caption}>{detail}</Text>}
        </View>
      )}
      {children}
      {Boolean(error) && (
        <Text role="alert" style={typography.error}>
          {error}
        </Text>
      )}
      {Boolean(hint) && <Text style={typography.caption}>{hint}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
