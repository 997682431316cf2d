import { Section } from '../../components/ui/Section';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { GEO_EXPORTERS } from '../../exporters/registry';
import { useGpsCoverageQuery } from '../../hooks/reports/useReportExport';

export function MappingSettings({ report, changeReport }) {
  const coverageQuery = useGpsCoverageQuery(report);
  return (
    <Section
      title="Mapping"
      hint={coverageQuery.isPending ? 'Counting cards with GPS…' : coverageQuery.data}
      error={coverageQuery.isError && 'The cards with GPS could not be counted.'}
    >
      {GEO_EXPORTERS.map(({ format, label, mappingToggle: { reportField, description } }) => (
        <SwitchRow
          key={format}
          title={label}
          subtitle={description}
          value={report[reportField]}
          onValueChange={(value) => changeReport({ [reportField]: value })}
        />
      ))}
    </Section>
  );
}
