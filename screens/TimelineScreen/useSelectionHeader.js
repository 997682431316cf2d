import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { HeaderButton } from '../../components/ui/HeaderButton';
import { IconButton } from '../../components/ui/IconButton';
import { formatCount } from '../../utils/formatCount';

/** Shows the controls of `selection` in the header, and hides the tab bar during multi-select. */
export function useSelectionHeader(selection, canSelect) {
  const navigation = useNavigation();
  const { isSelecting, selectedIds, isAllSelected } = selection;
  const { startSelection, selectAll, selectNone, endSelection } = selection;

  useLayoutEffect(() => {
    if (!isSelecting) {
      navigation.setOptions({
        headerTitle: undefined,
        headerTitleAlign: undefined,
        headerLeft: undefined,
        headerRight: () => canSelect && <HeaderButton title="Select" onPress={startSelection} />,
        tabBarStyle: undefined,
      });
      return;
    }
    navigation.setOptions({
      headerTitle: formatCount(selectedIds.length, 'selected', 'selected'),
      headerTitleAlign: 'left',
      headerLeft: () => (
        <IconButton icon="close" label="Cancel selection" isDestructive onPress={endSelection} />
      ),
      headerRight: () =>
        isAllSelected ? (
          <HeaderButton title="None" label="Select none" isDestructive onPress={selectNone} />
        ) : (
          <HeaderButton title="Select all" onPress={selectAll} />
        ),
      tabBarStyle: { display: 'none' },
    });
  }, [
    navigation,
    canSelect,
    isSelecting,
    selectedIds,
    isAllSelected,
    startSelection,
    selectAll,
    selectNone,
    endSelection,
  ]);
}
