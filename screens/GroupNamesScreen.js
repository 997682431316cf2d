import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { EmptyState } from '../components/ui/EmptyState';
import { Icon } from '../components/ui/Icon';
import { ListRow } from '../components/ui/ListRow';
import { QueryView } from '../components/ui/QueryView';
import { Screen } from '../components/ui/Screen';
import { TextEditModal } from '../components/ui/TextEditModal';
import { useGroupActions, useGroupsQuery } from '../hooks/cards/useGroups';
import { useLabels } from '../hooks/settings/useSettings';
import { sharedStyles, spacing } from '../theme';

function flattenGroups(groups) {
  return groups.flatMap((group) => [
    { ...group, level: 'group' },
    ...group.subgroups.map((subgroup) => ({ ...subgroup, level: 'subgroup' })),
  ]);
}

export function GroupNamesScreen() {
  const query = useGroupsQuery();
  const labels = useLabels();
  const { changeName } = useGroupActions();
  const [editedItem, setEditedItem] = useState(null);

  function renderItem({ item }) {
    return (
      <View style={item.level === 'subgroup' && styles.subgroup}>
        <ListRow
          label={`Rename ${labels[item.level]} ${item.name}`}
          leading={<Icon name="create-outline" />}
          title={item.name}
          titleLineCount={2}
          subtitle={labels[item.level]}
          onPress={() => setEditedItem(item)}
        />
      </View>
    );
  }

  return (
    <Screen>
      <QueryView query={query}>
        {(groups) => (
          <FlatList
            data={flattenGroups(groups)}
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
          hint="The new name shows on every card, activity and report that uses it."
          initialText={editedItem.name}
          onSave={(_, name) => changeName(editedItem, name)}
          onClose={() => setEditedItem(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ subgroup: { paddingLeft: spacing.xl } });
