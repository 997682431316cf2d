import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { EmptyState } from '../components/ui/EmptyState';
import { Icon } from '../components/ui/Icon';
import { IconButton } from '../components/ui/IconButton';
import { ListRow } from '../components/ui/ListRow';
import { QueryView } from '../components/ui/QueryView';
import { Screen } from '../components/ui/Screen';
import { TextEditModal } from '../components/ui/TextEditModal';
import { useGroupNamesQuery } from '../hooks/cards/useGroups';
import { useLabels } from '../hooks/settings/useSettings';
import { useAction } from '../hooks/ui/useAction';
import { changeName, deleteUnusedName } from '../services/cards/groupNames';
import { colors, sharedStyles, spacing } from '../theme';

export function GroupNamesScreen() {
  const query = useGroupNamesQuery();
  const labels = useLabels();
  const [deleteName] = useAction(deleteUnusedName);
  const [editedItem, setEditedItem] = useState(null);

  function renderItem({ item }) {
    return (
      <View style={item.level === 'subgroup' && styles.subgroup}>
        <ListRow
          label={`Rename ${labels[item.level]} ${item.name}`}
          leading={<Icon name="create-outline" />}
          title={item.name}
          titleLineCount={2}
          subtitle={item.isUnused ? `${labels[item.level]} · Not used` : labels[item.level]}
          trailing={
            item.isUnused && (
              <IconButton
                icon="trash-outline"
                color={colors.danger}
                label={`Delete ${labels[item.level]} ${item.name}`}
                isDestructive
                onPress={() => deleteName(item)}
              />
            )
          }
          onPress={() => setEditedItem(item)}
        />
      </View>
    );
  }

  return (
    <Screen>
      <QueryView query={query}>
        {(items) => (
          <FlatList
            data={items}
            renderItem={renderItem}
            contentContainerStyle={sharedStyles.listContent}
            ListEmptyComponent={
              <EmptyState
                icon="folder-open-outline"
                title="Nothing to rename yet"
                message={`The ${labels.group} and ${labels.subgroup} names that you give your cards appear here.`}
              />
            }
          />
        )}
      </QueryView>
      {editedItem && (
        <TextEditModal
          title={`Rename ${editedItem.name}`}
          fieldTitle={`${labels[editedItem.level]} name`}
          hint="The new name shows on every card, activity and report that uses it. To merge two names, enter the other one."
          initialText={editedItem.name}
          onSave={(runtime, name) => changeName(runtime, editedItem, name)}
          onClose={() => setEditedItem(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ subgroup: { paddingLeft: spacing.xl } });
