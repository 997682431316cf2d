import { useNavigation } from '@react-navigation/native';
import { Text, View } from 'react-native';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { useLabels } from '../../hooks/settings/useSettings';
import { sharedStyles, typography } from '../../theme';
import { LabelField } from './LabelField';
import { SettingsSection } from './SettingsSection';

export function TerminologySection() {
  const navigation = useNavigation();
  const labels = useLabels();
  return (
    <SettingsSection title="Terminology">
      <View style={sharedStyles.row}>
        <LabelField level="group" />
        <LabelField level="subgroup" />
      </View>
      <Text style={typography.caption}>
        Use your own words in the app and in reports, such as Client and Site. Leave one blank for
        the default.
      </Text>
      <ListRow
        leading={<Icon name="create-outline" />}
        title={`Edit ${labels.group} and ${labels.subgroup} names`}
        titleLineCount={2}
        onPress={() => navigation.navigate('GroupNames')}
      />
    </SettingsSection>
  );
}
