import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { FormScreen } from '../../components/ui/FormScreen';
import { HeaderButton } from '../../components/ui/HeaderButton';
import { Notice } from '../../components/ui/Notice';
import { useSummaryForm } from '../../hooks/reports/useSummary';
import { EmptySummary } from './EmptySummary';
import { GenerateControls } from './GenerateControls';
import { SummaryEditor } from './SummaryEditor';
import { SummaryFooter } from './SummaryFooter';
import { SummaryPreview } from './SummaryPreview';

export function SummaryForm({ content }) {
  const { report, items, isModelAvailable, outdatedMessage } = content;
  const navigation = useNavigation();
  const form = useSummaryForm(content);
  const [isEditing, setIsEditing] = useState(false);
  const isGenerating = form.generation.isRunning;

  useLayoutEffect(() => {
    const renderModeButton = () => (
      <HeaderButton
        title={isEditing ? 'Preview' : 'Edit'}
        disabled={isGenerating}
        onPress={() => setIsEditing(!isEditing)}
      />
    );
    navigation.setOptions({ headerRight: renderModeButton });
  }, [navigation, isEditing, isGenerating]);

  if (isEditing) {
    return <SummaryEditor form={form} items={items} />;
  }
  return (
    <FormScreen footer={<SummaryFooter form={form} />} errorMessage={form.draftErrorMessage}>
      {form.isDraftRestored && (
        <Notice message="Your unsaved changes are back. Save to keep them." />
      )}
      {outdatedMessage !== null && (
        <Notice tone="error" message={`${outdatedMessage} Check it, then save.`} />
      )}
      {isModelAvailable ? (
        <GenerateControls form={form} />
      ) : (
        <Notice message="On-device summary not available on this device" />
      )}
      {!report.includeSummary && (
        <Notice message="Exports leave the summary out. Turn on Include summary in Report Settings." />
      )}
      {form.isBlank ? (
        <EmptySummary
          variant={isModelAvailable ? 'secondary' : 'primary'}
          disabled={isGenerating}
          onPress={() => setIsEditing(true)}
        />
      ) : (
        <SummaryPreview text={form.text} photos={form.citablePhotos} />
      )}
    </FormScreen>
  );
}
