import type { FallbackProps } from 'react-error-boundary';
import { ScrollView, StyleSheet } from 'react-native';
import { Notice } from '@/components/common/notice';
import { SignOutButton } from '@/components/settings/sign-out-button';
import { useT } from '@/i18n/locale';
import { useSession } from '@/stores/session.store';

/** Signing out erases the stored data, which is the way out if that data is the cause. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const t = useT();
  const signedIn = useSession((state) => state.status === 'signedIn');
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Notice
        icon="alert-circle-outline"
        title={t('signIn.crash.title')}
        hint={t('signIn.crash.hint')}
        action={{
          label: t('common.retry'),
          onPress: () => resetErrorBoundary(),
        }}
      />
      {signedIn && <SignOutButton />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
