import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/ui/Button';
import { ExportResults } from '../../components/ui/ExportResults';
import { Notice } from '../../components/ui/Notice';

/** The files of `result`, from useReportExport, with the formats it skipped and the GPS advisory. */
export function ExportOutcome({ result }) {
  const navigation = useNavigation();
  return (
    <>
      <ExportResults files={result.files} />
      {result.skippedFormats.map(({ format, reason }) => (
        <Notice key={format} message={reason} />
      ))}
      {result.hasGpsAdvisory && (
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
