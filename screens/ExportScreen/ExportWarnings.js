import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useExportWarningsQuery } from '../../hooks/reports/useReportExport';

/** What to check before `reportId` is sent, each with the button that opens the screen for it. */
export function ExportWarnings({ reportId }) {
  const navigation = useNavigation();
  const { summaryMessage, versionMessage, olderVersionIds } =
    useExportWarningsQuery(reportId).data ?? {};
  return (
    <>
      {versionMessage && (
        <Notice tone="error" message={versionMessage}>
          <Button
            title="Compare versions"
            variant="text"
            onPress={() => navigation.navigate('Versions', { itemIds: olderVersionIds })}
          />
        </Notice>
      )}
      {summaryMessage && (
        <Notice tone="error" message={summaryMessage}>
          <Button
            title="Open summary"
            variant="text"
            onPress={() => navigation.navigate('Summary', { reportId })}
          />
        </Notice>
      )}
    </>
  );
}
