import { CREDENTIAL_LENGTH } from '@event-photo-sales/contract';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { HelperText, TextInput, type TextInputProps } from 'react-native-paper';
import { useT } from '@/i18n/locale';
import type { MessageKey } from '@/i18n/translate';
import { INPUT_HEIGHT, radius, useColors } from '@/styles/theme';

export type TypedCredentials = Record<keyof typeof CREDENTIAL_LENGTH, string>;

/** Each gives its complaint as a key, so that the words follow a change of language. */
const CHECKS: Record<
  keyof TypedCredentials,
  (text: string) => MessageKey | true
> = {
  email: (text) =>
    text.trim()
      ? /\S@\S/.test(text) || 'signIn.emailIncomplete'
      : 'signIn.emailMissing',
  password: (text) => text !== '' || 'signIn.passwordMissing',
};

interface CredentialFieldProps extends TextInputProps {
  name: keyof TypedCredentials;
  control: Control<TypedCredentials>;
}

export function CredentialField({
  name,
  control,
  ...props
}: CredentialFieldProps) {
  const t = useT();
  const colors = useColors();
  const {
    field,
    fieldState: { error },
  } = useController({ name, control, rules: { validate: CHECKS[name] } });
  const label = t(`signIn.${name}`);
  return (
    <View>
      <TextInput
        {...props}
        ref={field.ref}
        mode="outlined"
        label={label}
        aria-label={label}
        aria-invalid={!!error}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        error={!!error}
        maxLength={CREDENTIAL_LENGTH[name]}
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        importantForAutofill="yes"
        outlineStyle={styles.outline}
        style={[styles.input, { backgroundColor: colors.surface }]}
      />
      {error && (
        <HelperText type="error" role="alert">
          {t(error.message as MessageKey)}
        </HelperText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: INPUT_HEIGHT },
  outline: { borderRadius: radius.card },
});
