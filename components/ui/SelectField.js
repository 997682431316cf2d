import { StyleSheet, Text } from 'react-native';
import { colors, sharedStyles, typography } from '../../theme';
import { Icon } from './Icon';
import { Section } from './Section';
import { Touchable } from './Touchable';

/** A field that shows `value`, or "None" without one, and opens a picker when pressed. */
export function SelectField({ title, value, style, ...touchableProps }) {
  return (
    <Section title={title} style={style}>
      <Touchable
        label={`${title}: ${value ?? 'None'}`}
        style={[sharedStyles.panel, sharedStyles.field, sharedStyles.row]}
        {...touchableProps}
      >
        <Text style={[typography.body, styles.value, !value && { color: colors.textSecondary }]}>
          {value ?? 'None'}
        </Text>
        <Icon name="chevron-down" size={16} />
      </Touchable>
    </Section>
  );
}

const styles = StyleSheet.create({ value: { flexGrow: 1, flexShrink: 1 } });
