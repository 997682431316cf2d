import { StyleSheet, View } from 'react-native';
import { Section } from '../../components/ui/Section';
import { TextField } from '../../components/ui/TextField';
import { colors, sharedStyles } from '../../theme';

const UNIT_TITLES = { hours: 'Hours', minutes: 'Minutes', seconds: 'Seconds' };

/** Edits `duration`, the typed `{ hours, minutes, seconds }` of a countdown. */
export function DurationFields({ duration, error, onChange }) {
  return (
    <Section error={error}>
      <View style={sharedStyles.row}>
        {Object.entries(UNIT_TITLES).map(([unit, title]) => (
          <TextField
            key={unit}
            title={title}
            placeholder="0"
            inputMode="numeric"
            value={duration[unit]}
            onChangeText={(text) => onChange({ ...duration, [unit]: text })}
            style={sharedStyles.fill}
            inputStyle={Boolean(error) && styles.invalidInput}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ invalidInput: { borderColor: colors.danger } });
