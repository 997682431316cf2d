import { format } from 'date-fns/format';
import { FlatList, Text } from 'react-native';
import { useReportRowsQuery } from '../hooks/useReportRowsQuery';
import { formatItemCounts } from '../models/reportItems';
import { sharedStyles, typography } from '../theme';
import { EmptyState } from './EmptyState';
import { ListRow } from './ListRow';
import { QueryView } from './QueryView';
import { RowThumbnail } from './RowThumbnail';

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
