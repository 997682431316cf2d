import { StyleSheet, Text, View } from 'react-native';
import { Notice } from '../../components/ui/Notice';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { getExporter } from '../../exporters/registry';
import { spacing, typography } from '../../theme';
import { EmailSizeNotice } from './EmailSizeNotice';
import { PhotoSizeControl } from './PhotoSizeControl';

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
      {exporter.options?.map(({ key, label, description }) => (
        <SwitchRow
          key={key}
          title={label}
          subtitle={description}
          value={Boolean(options[key])}
          onValueChange={(value) => onChangeOptions({ ...options, [key]: value })}
        />
      ))}
      {exporter.notice && <Notice message={exporter.notice} />}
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
