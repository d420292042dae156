import { useState } from 'react';
import { useT } from '../../i18n/locale';
import { signOut } from '../../services/auth-service';
import { useIsDemo } from '../../stores/session.store';
import { useColors } from '../../styles/theme';
import { ConfirmDialog } from '../common/confirm-dialog';
import { PillButton } from '../common/pill-button';

/** Asks first, except in the demo, which has nothing to lose. */
export function SignOutButton() {
  const t = useT();
  const colors = useColors();
  const isDemo = useIsDemo();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <PillButton
        mode="outlined"
        textColor={colors.error}
        onPress={isDemo ? signOut : () => setAsking(true)}
      >
        {t('settings.signOut')}
      </PillButton>
      {asking && (
        <ConfirmDialog
          title={t('settings.signOutTitle')}
          message={t('settings.signOutWarning')}
          confirmLabel={t('settings.signOut')}
          onConfirm={signOut}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
