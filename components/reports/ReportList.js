import { format } from 'date-fns/format';
import { FlatList, Text } from 'react-native';
import { useReportRowsQuery } from '../../hooks/reports/useReports';
import { formatItemCounts } from '../../models/reports/reportItems';
import { sharedStyles, typography } from '../../theme';
import { RowThumbnail } from '../photos/RowThumbnail';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { QueryView } from '../ui/QueryView';

/** Lists every report, newest first. `onSelect` receives a result of listReportRows. */
export function ReportList({ emptyMessage, onSelect }) {
  const query = useReportRowsQuery();

  function renderReport({ item: report }) {
    return (
      <ListRow
        leading={<RowThumbnail photos={report.thumbnailPhotos} icon="reader-outline" />}
        title={report.title}
        titleLineCount={2}
        subtitle={formatItemCounts(report)}
        onPress={() => onSelect(report)}
      >
        <Text style={typography.caption}>{format(report.createdAt, 'd MMM yyyy, HH:mm')}</Text>
      </ListRow>
    );
  }

  return (
    <QueryView query={query}>
      {(reports) => (
        <FlatList
          data={reports}
          renderItem={renderReport}
          contentContainerStyle={sharedStyles.listContent}
          ListEmptyComponent={
            <EmptyState icon="reader-outline" title="No reports yet" message={emptyMessage} />
          }
        />
      )}
    </QueryView>
  );
}
