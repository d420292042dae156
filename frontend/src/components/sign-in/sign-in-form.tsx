import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { useSignInAttempt } from '@/hooks/sign-in/use-sign-in-attempt';
import { useT } from '@/i18n/locale';
import { enterDemo, signIn } from '@/services/sign-in/auth-service';
import { WorkWouldBeLost } from '@/services/sign-in/unsent-work';
import { useSession } from '@/stores/session.store';
import { space, TOUCH_TARGET } from '@/styles/theme';
import { describeUnsent } from '@/utils/sign-in/describe-unsent';
import { ConfirmDialog } from '@/components/common/confirm-dialog';
import { CredentialField, type TypedCredentials } from './credential-field';
import { EntryButton } from './entry-button';
import { FailureMessage } from './failure-message';
import { FormMessage } from './form-message';

export function SignInForm() {
  const t = useT();
  const ended = useSession((state) =>
    state.status === 'signedOut' ? state : undefined,
  );
  const { running, failed, error, start, reset } = useSignInAttempt();
  const [passwordShown, setPasswordShown] = useState(false);
  const { control, handleSubmit, setFocus } = useForm<TypedCredentials>({
    defaultValues: { email: ended?.email ?? '', password: '' },
  });
  const enter = (eraseWork: boolean) =>
    handleSubmit((credentials) =>
      start('account', () => signIn(credentials, { eraseWork })),
    )();
  const submit = () => enter(false);
  const atRisk = error instanceof WorkWouldBeLost && error.work;
  // It would cover the dialog's buttons.
  useEffect(() => void (atRisk && Keyboard.dismiss()), [atRisk]);

  return (
    <View style={styles.form}>
      {ended?.reason && (!failed || atRisk) && (
        <FormMessage
          calm
          icon="information-outline"
          text={t(`signIn.${ended.reason}`)}
        />
      )}
      <CredentialField
        name="email"
        control={control}
        inputMode="email"
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <CredentialField
        name="password"
        control={control}
        secureTextEntry={!passwordShown}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submit}
        right={
          <TextInput.Icon
            icon={passwordShown ? 'eye-off-outline' : 'eye-outline'}
            accessibilityLabel={t(
              passwordShown ? 'signIn.hidePassword' : 'signIn.showPassword',
            )}
            forceTextInputFocus={false}
            style={styles.eye}
            onPress={() => setPasswordShown(!passwordShown)}
          />
        }
      />
      {failed === 'account' && !atRisk && <FailureMessage error={error} />}
      <EntryButton
        mode="contained"
        hint={t('signIn.accountHint')}
        loading={running === 'account'}
        disabled={running === 'demo'}
        onPress={submit}
      >
        {t(running === 'account' ? 'signIn.submitting' : 'signIn.submit')}
      </EntryButton>
      {failed === 'demo' && <FailureMessage error={error} />}
      <EntryButton
        mode="outlined"
        icon="play-circle-outline"
        hint={t('signIn.demoHint')}
        loading={running === 'demo'}
        disabled={running === 'account'}
        onPress={() => start('demo', enterDemo)}
      >
        {t('signIn.demo')}
      </EntryButton>
      {atRisk && (
        <ConfirmDialog
          title={t('signIn.unsent.title')}
          message={t('signIn.unsent.message', {
            work: describeUnsent(atRisk, t),
          })}
          confirmLabel={t('signIn.unsent.erase')}
          onConfirm={() => enter(true)}
          onCancel={reset}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.sm },
  eye: { width: TOUCH_TARGET, height: TOUCH_TARGET },
});
