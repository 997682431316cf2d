import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { JobProgress } from '../../components/ui/JobProgress';
import { Notice } from '../../components/ui/Notice';
import { sharedStyles } from '../../theme';

/** The controls of `importJob`, a result of usePacketImport. */
export function ImportFooter({ importJob, canImport, selectedIds }) {
  const navigation = useNavigation();
  const { startJob, cancelJob, isRunning, percent, errorMessage, importIntactItems } = importJob;
  const hasSelection = selectedIds.length > 0;

  if (isRunning) {
    return <JobProgress title="Importing…" percent={percent} onCancel={cancelJob} />;
  }
  if (!canImport) {
    return (
      <>
        <Notice message="There is nothing new in this packet." />
        <Button title="Close" onPress={navigation.goBack} />
      </>
    );
  }
  return (
    <>
      {errorMessage !== null && <Notice tone="error" message={errorMessage} />}
      <View style={sharedStyles.wrappingRow}>
        <Button
          title={hasSelection ? `Import selected (${selectedIds.length})` : 'Import selected'}
          label="Import selected"
          variant={hasSelection ? 'primary' : 'secondary'}
          disabled={!hasSelection}
          style={styles.button}
          onPress={() => startJob({ itemIds: selectedIds })}
        />
        <Button
          title={importIntactItems ? 'Import the rest' : 'Import all'}
          variant={hasSelection ? 'secondary' : 'primary'}
          style={styles.button}
          onPress={importIntactItems ?? startJob}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
