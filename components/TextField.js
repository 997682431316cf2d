import { TextInput } from 'react-native';
import { colors, sharedStyles, typography } from '../theme';
import { Section } from './Section';

/** A text input under `title`, with its `error` and `hint`. `label` defaults to `title`. */
export function TextField({ title, label = title, hint, error, style, inputStyle, ...inputProps }) {
  return (
    <Section title={title} hint={hint} error={error} style={style}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        style={[
          sharedStyles.panel,
          sharedStyles.field,
          typography.body,
          Boolean(error) && { borderColor: colors.danger },
          inputStyle,
        ]}
        {...inputProps}
      />
    </Section>
  );
}
