import { useEffect, useState } from 'react';
import { useT } from '@/i18n/locale';
import { describeFailure, toFailure } from '@/services/failure';
import { FormMessage } from './form-message';

/** The wait counts down in steps, so that a screen reader is not told every second. */
const STEP_SECONDS = 10;

function WaitMessage({ seconds }: { seconds: number }) {
  const t = useT();
  const [left, setLeft] = useState(seconds);
  useEffect(() => {
    const endsAt = Date.now() + seconds * 1000;
    const timer = setInterval(
      () => setLeft((endsAt - Date.now()) / 1000),
      1000,
    );
    return () => clearInterval(timer);
  }, [seconds]);
  if (left <= 0) return null;
  const count = Math.ceil(left / STEP_SECONDS) * STEP_SECONDS;
  const text =
    count < 60
      ? t('signIn.waitSeconds', { count })
      : t('signIn.waitMinutes', { count: Math.ceil(count / 60) });
  return <FormMessage icon="timer-sand" text={text} />;
}

interface FailureMessageProps {
  error: unknown;
}

export function FailureMessage({ error }: FailureMessageProps) {
  const t = useT();
  const { code, retryAfterSeconds } = toFailure(error);
  if (code === 'too_many_requests' && retryAfterSeconds)
    return <WaitMessage seconds={retryAfterSeconds} />;
  return (
    <FormMessage
      icon={
        code === 'unreachable' ? 'cloud-off-outline' : 'alert-circle-outline'
      }
      text={describeFailure(error, t)}
    />
  );
}
