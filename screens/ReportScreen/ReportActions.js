import { useNavigation } from '@react-navigation/native';
import { Keyboard, View } from 'react-native';
import { ActionButton } from '../../components/ui/ActionButton';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { sharedStyles } from '../../theme';

/** The builder's footer: Undo for `undoableChange`, then Summary, Settings and Export. */
export function ReportActions({ reportId, undoableChange }) {
  const navigation = useNavigation();

  function openScreen(routeName) {
    Keyboard.dismiss();
    navigation.navigate(routeName, { reportId });
  }

  return (
    <>
      {undoableChange && (
        <Notice message={undoableChange.message}>
          <Button title="Undo" isDestructive variant="text" onPress={undoableChange.undoChange} />
        </Notice>
      )}
      <View style={sharedStyles.row}>
        <ActionButton
          title="Summary"
          icon="sparkles-outline"
          onPress={() => openScreen('Summary')}
        />
        <ActionButton
          title="Settings"
          label="Report settings"
          icon="options-outline"
          onPress={() => openScreen('ReportSettings')}
        />
        <Button
          title="Export"
          icon="share-outline"
          style={sharedStyles.fill}
          onPress={() => openScreen('Export')}
        />
      </View>
    </>
  );
}
