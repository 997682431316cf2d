import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { getNameKey, normalizeSpaces } from '../../models/names';
import { sharedStyles, spacing } from '../../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { TextField } from './TextField';

/**
 * A list of `options`, each `{ id, name }`, with a filter box. `onSelect(id)` receives null for
 * the row named `emptyOptionName`. With `onCreate(name)`, a name that is not listed can be created.
 */
export function OptionList({
  title,
  options,
  selectedId,
  emptyOptionName = 'None',
  onSelect,
  onCreate,
}) {
  const [input, setInput] = useState('');
  const name = normalizeSpaces(input);
  const nameKey = getNameKey(input);
  const matchingOptions = options.filter((option) => getNameKey(option.name).includes(nameKey));
  const exactMatch = matchingOptions.find((option) => getNameKey(option.name) === nameKey);
  const canCreate = Boolean(onCreate) && name !== '' && !exactMatch;

  // While part of a name is typed, the keyboard's Done only uncovers the list.
  function handleSubmit() {
    if (exactMatch) {
      onSelect(exactMatch.id);
    } else if (canCreate && matchingOptions.length === 0) {
      onCreate(name);
    }
  }

  return (
    <>
      <View style={styles.filter}>
        <TextField
          label={`${title} name`}
          placeholder={onCreate ? 'Find a name, or type a new one' : 'Find a name'}
          value={input}
          onChangeText={setInput}
          onSubmitEditing={handleSubmit}
          autoFocus={Boolean(onCreate) && options.length === 0}
          autoCorrect={false}
          returnKeyType="done"
        />
        {canCreate && (
          <Button title={`Create “${name}”`} icon="add" onPress={() => onCreate(name)} />
        )}
      </View>
      <FlatList
        data={name === '' ? [{ id: null, name: emptyOptionName }, ...options] : matchingOptions}
        keyExtractor={(option) => option.id ?? ''}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={sharedStyles.listContent}
        renderItem={({ item: option }) => (
          <ListRow
            role="radio"
            aria-checked={option.id === selectedId}
            label={option.name}
            title={option.name}
            titleLineCount={2}
            leading={
              <Icon name={option.id === selectedId ? 'radio-button-on' : 'radio-button-off'} />
            }
            onPress={() => onSelect(option.id)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  filter: { gap: spacing.sm, padding: spacing.lg, paddingBottom: 0 },
});
