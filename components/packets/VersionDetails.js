import { StyleSheet, Text, View } from 'react-native';
import { formatShortIds, quoteItemTitle } from '../../models/packets/itemNames';
import { listRemovedPhotos } from '../../models/packets/versionNotices';
import { listDifferingPhotos } from '../../models/packets/versions';
import { colors, sharedStyles, spacing, typography } from '../../theme';
import { RowThumbnail } from '../photos/RowThumbnail';
import { Button } from '../ui/Button';

/** The version `index` of `versionSet`, with its values of `differences` and its own photos. */
export function VersionDetails({ versionSet, index, differences, actions }) {
  const { versions, newestVersion } = versionSet;
  const version = versions[index];
  const owner = index === 0 ? 'Yours' : 'Theirs';
  const buttonTitle = `Keep ${owner.toLowerCase()}`;
  const choice = { versions, keptVersion: version };
  const ownPhotos = [...new Set(versions.flatMap((other) => listDifferingPhotos(version, other)))];
  return (
    <View style={styles.version}>
      <View style={sharedStyles.row}>
        <Text style={[typography.label, sharedStyles.fill]}>
          {owner} · {version.itemId === newestVersion.itemId ? 'newer' : 'older'}
        </Text>
        <Button
          title={buttonTitle}
          label={`${buttonTitle}: ${quoteItemTitle(version)}`}
          variant="secondary"
          isDestructive
          disabled={actions.isRunning}
          onPress={() => actions.keepVersion(choice)}
        />
      </View>
      {differences.map(({ label, values }, differenceIndex) => (
        <Text key={differenceIndex} style={typography.body}>
          <Text style={typography.caption}>{label}: </Text>
          {values[index]}
        </Text>
      ))}
      {differences.length === 0 && index > 0 && (
        <Text style={typography.caption}>Reads the same as yours.</Text>
      )}
      {ownPhotos.length > 0 && (
        <View style={sharedStyles.wrappingRow}>
          {ownPhotos.map((photo) => (
            <RowThumbnail key={photo.id} photos={[photo]} />
          ))}
        </View>
      )}
      {listRemovedPhotos(choice).map(({ item, photos }) => (
        <Text key={item.itemId} style={typography.error}>
          Keeping this removes {item === versions[0] ? 'your' : 'their'}{' '}
          {photos.length === 1 ? 'photo' : 'photos'} {formatShortIds(photos)}.
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  version: {
    gap: spacing.sm,
    padding: spacing.md,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
});
