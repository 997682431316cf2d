import { StyleSheet, Text, View } from 'react-native';
import { useReportItemsQuery } from '../../hooks/reports/useReportItems';
import { countItemsAndPhotos, formatItemCounts } from '../../models/reports/reportItems';
import { spacing, typography } from '../../theme';

export function ReportHeading({ report }) {
  const { data: items } = useReportItemsQuery(report.id);
  return (
    <View style={styles.heading}>
      <Text role="heading" style={typography.heading} numberOfLines={2}>
        {report.title}
      </Text>
      {items && (
        <Text style={typography.caption}>{formatItemCounts(countItemsAndPhotos(items))}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.xs } });
