import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/ui/Button';
import { ExportResults } from '../../components/ui/ExportResults';
import { Notice } from '../../components/ui/Notice';

/** The current `files`, with the skipped formats and the GPS advisory of the latest `result`, if any. */
export function ExportOutcome({ files, result }) {
  const navigation = useNavigation();
  return (
    <>
      <ExportResults files={files} />
      {result?.skippedFormats.map(({ format, reason }) => (
        <Notice key={format} message={reason} />
      ))}
      {result?.hasGpsAdvisory && (
        <Notice message="Auto-Attach GPS is off. Turn it on so that new cards appear on your maps.">
          <Button
            title="Open Settings"
            variant="text"
            onPress={() => navigation.popTo('Tabs', { screen: 'Settings' })}
          />
        </Notice>
      )}
    </>
  );
}
