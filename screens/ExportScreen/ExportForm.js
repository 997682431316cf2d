import { useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { TimestampsNotice } from '../../components/reports/TimestampsNotice';
import { ExportFooter } from '../../components/ui/ExportFooter';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { EXPORTERS } from '../../exporters/registry';
import { useExportEstimateQuery, useReportExport } from '../../hooks/reports/useReportExport';
import { sharedStyles } from '../../theme';
import { ExportOutcome } from './ExportOutcome';
import { ExportWarnings } from './ExportWarnings';
import { FormatOptions } from './FormatOptions';
import { FormatRow } from './FormatRow';
import { ReportHeading } from './ReportHeading';

export function ExportForm({ report, changeReport, errorMessage }) {
  const [selectedExporter, setSelectedExporter] = useState(EXPORTERS[0]);
  const [options, setOptions] = useState({});
  const { format, label } = selectedExporter;
  const { data: estimate, isError: hasEstimateFailed } = useExportEstimateQuery(report, options);
  const exportJob = useReportExport({ report, format, options });
  const { result, files, isRunning } = exportJob;

  const scrollViewRef = useRef(null);
  useEffect(() => {
    if (result) {
      scrollViewRef.current.scrollTo({ y: 0, animated: false });
    }
  }, [result]);

  return (
    <Screen
      errorMessage={errorMessage}
      footer={
        <ExportFooter
          exportJob={exportJob}
          title={`Export ${label}`}
          variant={exportJob.hasCurrentFile ? 'secondary' : 'primary'}
        />
      }
    >
      <ScrollView ref={scrollViewRef} contentContainerStyle={sharedStyles.content}>
        {files.length === 0 && <ReportHeading report={report} />}
        <ExportWarnings reportId={report.id} />
        {files.length === 0 ? (
          estimate?.omissions.map((message) => (
            <Notice key={message} tone="error" message={message} />
          ))
        ) : (
          <ExportOutcome files={files} result={result} />
        )}
        {!report.includeTimestamps && <TimestampsNotice />}
        <Section title="Format" error={hasEstimateFailed && 'The sizes could not be estimated.'}>
          {EXPORTERS.map((exporter) => (
            <FormatRow
              key={exporter.format}
              exporter={exporter}
              byteCount={estimate?.itemCount > 0 ? estimate.formats[exporter.format].byteCount : 0}
              isSelected={exporter === selectedExporter}
              disabled={isRunning}
              onSelect={() => setSelectedExporter(exporter)}
            >
              <FormatOptions
                exporter={exporter}
                estimate={estimate?.formats[exporter.format]}
                report={report}
                changeReport={changeReport}
                options={options}
                onChangeOptions={setOptions}
              />
            </FormatRow>
          ))}
        </Section>
      </ScrollView>
    </Screen>
  );
}
