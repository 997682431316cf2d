import { StyleSheet, Text, View } from 'react-native';
import ProgressBar from 'react-native-progress/Bar';
import { colors, sharedStyles, spacing, typography } from '../../theme';
import { Button } from './Button';

/** A progress bar at `percent`, from 0 to 100, with a Cancel button. */
export function JobProgress({ title, percent, onCancel }) {
  return (
    <View style={styles.row}>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.progress}
      >
        <View style={sharedStyles.row}>
          <Text style={[typography.title, sharedStyles.fill]}>{title}</Text>
          <Text style={typography.caption}>{percent}%</Text>
        </View>
        <ProgressBar
          progress={percent / 100}
          // The animation would compete with the export for the JavaScript thread.
          animated={false}
          width={null}
          height={8}
          borderWidth={0}
          color={colors.primary}
          unfilledColor={colors.border}
        />
        {/* Both platforms suspend JavaScript in the background. */}
        <Text style={typography.caption}>Keep the app open.</Text>
      </View>
      <Button title="Cancel" isDestructive variant="secondary" onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...sharedStyles.row, gap: spacing.lg },
  progress: { flex: 1, gap: spacing.sm },
});
