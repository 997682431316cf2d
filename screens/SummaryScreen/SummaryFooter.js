import { View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { JobProgress } from '../../components/ui/JobProgress';
import { Section } from '../../components/ui/Section';
import { sharedStyles } from '../../theme';

/** The progress of a generation, otherwise `children` beside the Save button, below its error. */
export function SummaryFooter({ form, children }) {
  const { isRunning, percent, cancelJob } = form.generation;
  if (isRunning) {
    return <JobProgress title="Generating…" percent={percent} onCancel={cancelJob} />;
  }
  return (
    <>
      {form.errorMessage !== null && <Section error={form.errorMessage} />}
      <View style={sharedStyles.row}>
        {children}
        <Button
          title="Save"
          disabled={!form.canSave}
          style={sharedStyles.fill}
          onPress={form.saveText}
        />
      </View>
    </>
  );
}
