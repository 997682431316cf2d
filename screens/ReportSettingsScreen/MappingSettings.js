import { Section } from '../../components/ui/Section';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useGpsCoverageQuery } from '../../hooks/reports/useReportExport';

export function MappingSettings({ report, changeReport }) {
  const coverageQuery = useGpsCoverageQuery(report);
  return (
    <Section
      title="Mapping"
      hint={coverageQuery.isPending ? 'Counting cards with GPS…' : coverageQuery.data}
      error={coverageQuery.isError && 'The cards with GPS could not be counted.'}
    >
      <SwitchRow
        title="KMZ"
        subtitle="Each export adds a file for globe viewers"
        value={report.kmz}
        onValueChange={(kmz) => changeReport({ kmz })}
      />
      <SwitchRow
        title="GIS bundle"
        subtitle="Each export adds GeoJSON and tables"
        value={report.gisBundle}
        onValueChange={(gisBundle) => changeReport({ gisBundle })}
      />
    </Section>
  );
}
