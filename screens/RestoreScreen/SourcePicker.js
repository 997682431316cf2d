import { Text } from 'react-native';
import { FormScreen } from '../../components/ui/FormScreen';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { useRestorePickers } from '../../hooks/backups/useRestore';
import { typography } from '../../theme';

export function SourcePicker({ onPicked }) {
  const { pickDirectory, pickFiles } = useRestorePickers(onPicked);
  return (
    <FormScreen>
      <Text style={typography.body}>
        Restore adds what this phone is missing. It never changes a card that is already here.
      </Text>
      <Section>
        <ListRow
          leading={<IconTile icon="folder-open-outline" />}
          title="Choose a folder"
          label="Choose a folder"
          subtitle="A backup, or an unpacked export"
          onPress={pickDirectory}
        />
        <ListRow
          leading={<IconTile icon="documents-outline" />}
          title="Choose files"
          label="Choose files"
          subtitle="The JSON file or all zips of Export all data"
          onPress={pickFiles}
        />
      </Section>
    </FormScreen>
  );
}
