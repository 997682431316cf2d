import { TextInput } from 'react-native';
import { colors, sharedStyles, typography } from '../../theme';
import { Section } from './Section';

/** A text input in a Section. `label` defaults to `title`. Other props go to `InputComponent`. */
export function TextField({
  title,
  label = title,
  detail,
  hint,
  error,
  style,
  inputStyle,
  InputComponent = TextInput,
  ...inputProps
}) {
  return (
    <Section title={title} detail={detail} hint={hint} error={error} style={style}>
      <InputComponent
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
