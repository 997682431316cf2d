import { Section } from '../../components/ui/Section';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { MIN_CARD_LIST_COUNT } from '../../exporters/layout/cardList';

export function ContentSettings({ report, changeReport }) {
  return (
    <Section title="Content">
      <SwitchRow
        title="Include timestamps"
        subtitle="Dates and times, in every format"
        value={report.includeTimestamps}
        onValueChange={(includeTimestamps) => changeReport({ includeTimestamps })}
      />
      <SwitchRow
        title="Include coordinates"
        subtitle="In PDF, DOCX and JSON. KMZ and the GIS bundle always keep them."
        value={report.includeCoordinates}
        onValueChange={(includeCoordinates) => changeReport({ includeCoordinates })}
      />
      <SwitchRow
        title="Card list"
        subtitle={`A linked table, in reports of ${MIN_CARD_LIST_COUNT} or more cards`}
        value={report.includeCardList}
        onValueChange={(includeCardList) => changeReport({ includeCardList })}
      />
      <SwitchRow
        title="Include summary"
        subtitle="Before the cards, once you save one"
        value={report.includeSummary}
        onValueChange={(includeSummary) => changeReport({ includeSummary })}
      />
      <SwitchRow
        title="AI-ready overview"
        subtitle="Opens with the report’s structure and an index of photo IDs, for AI tools"
        value={report.aiOverview}
        onValueChange={(aiOverview) => changeReport({ aiOverview })}
      />
    </Section>
  );
}
