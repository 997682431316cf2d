import { StyleSheet, Text, View } from 'react-native';
import { PhotoSizeControl } from '../../components/reports/PhotoSizeControl';
import { Notice } from '../../components/ui/Notice';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { getExporter } from '../../exporters/registry';
import { isGeoFormat } from '../../models/reports/exportNotices';
import { spacing, typography } from '../../theme';
import { EmailSizeNotice } from './EmailSizeNotice';

/** The options and notices of the selected `exporter`. `estimate` is undefined while it loads. */
export function FormatOptions({
  exporter,
  estimate,
  report,
  changeReport,
  options,
  onChangeOptions,
}) {
  const mappingLabels = estimate?.mappingFormats.map((format) => getExporter(format).label) ?? [];
  return (
    <View style={styles.options}>
      {estimate?.isTooLargeToEmail && (
        <EmailSizeNotice
          smallByteCount={estimate.smallByteCount}
          onChooseSmall={() => changeReport({ photoSize: 'small' })}
        />
      )}
      {exporter.usesPhotoSize && <PhotoSizeControl report={report} changeReport={changeReport} />}
      {exporter.format === 'json' && (
        <SwitchRow
          title="Include photos"
          subtitle="A zip with the full-size photos"
          value={options.includePhotos}
          onValueChange={(includePhotos) => onChangeOptions({ includePhotos })}
        />
      )}
      {isGeoFormat(exporter.format) && <Notice message="Geo-exports hold cards only." />}
      {mappingLabels.length > 0 && (
        <Text style={typography.caption}>
          Also exports the {mappingLabels.join(' and the ')}, as set in Report Settings.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.md, padding: spacing.md, paddingTop: 0 },
});
