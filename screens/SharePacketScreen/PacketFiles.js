import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/FormScreen';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useAction } from '../../hooks/useAction';
import { spacing } from '../../theme';
import { formatFileSize } from '../../utils/formatFileSize';

/** Lists the written packet `files`. Unlike ExportResults it has no Preview: no viewer opens them. */
export function PacketFiles({ files }) {
  const navigation = useNavigation();
  const [shareFile] = useAction(({ sharing }, file) => sharing.shareFile(file));
  return (
    <FormScreen footer={<Button title="Done" variant="secondary" onPress={navigation.goBack} />}>
      <Section
        title="Ready to share"
        detail={files.length > 1 && `${files.length} files, one at a time`}
        hint="Your colleague opens each file with Field Notes Capture, or with Import packet in its Settings."
      >
        {files.map((file) => (
          <ListRow
            key={file.uri}
            title={file.name}
            titleLineCount={3}
            subtitle={formatFileSize(file.byteCount)}
            trailing={
              <Button
                title="Share"
                label={`Share ${file.name}`}
                style={styles.shareButton}
                onPress={() => shareFile(file)}
              />
            }
          />
        ))}
      </Section>
    </FormScreen>
  );
}

const styles = StyleSheet.create({ shareButton: { marginRight: spacing.md } });
