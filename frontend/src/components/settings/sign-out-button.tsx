import { useState } from 'react';
import { useT } from '@/i18n/locale';
import { signOut } from '@/services/sign-in/auth-service';
import {
  findUnsentWork,
  type UnsentWork,
} from '@/services/sign-in/unsent-work';
import { useIsDemo } from '@/stores/session.store';
import { useColors } from '@/styles/theme';
import { describeUnsent } from '@/utils/sign-in/describe-unsent';
import { ConfirmDialog } from '@/components/common/confirm-dialog';
import { PillButton } from '@/components/common/pill-button';

/** Says what would be lost and asks, except in the demo, which has nothing to lose. */
export function SignOutButton() {
  const t = useT();
  const colors = useColors();
  const isDemo = useIsDemo();
  const [asking, setAsking] = useState<{ work?: UnsentWork }>();
  const ask = async () => setAsking({ work: await findUnsentWork() });
  return (
    <>
      <PillButton
        mode="outlined"
        textColor={colors.error}
        onPress={isDemo ? signOut : ask}
      >
        {t('settings.signOut')}
      </PillButton>
      {asking && (
        <ConfirmDialog
          title={t('settings.signOutTitle')}
          message={
            asking.work
              ? t('settings.signOutLoss', {
                  work: describeUnsent(asking.work, t),
                })
              : t('settings.signOutSafe')
          }
          confirmLabel={t(
            asking.work ? 'settings.eraseAndSignOut' : 'settings.signOut',
          )}
          onConfirm={signOut}
          onCancel={() => setAsking(undefined)}
        />
      )}
    </>
  );
}
