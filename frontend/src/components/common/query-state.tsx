import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useT } from '@/i18n/locale';
import { describeFailure, toFailure } from '@/services/failure';
import { space, useColors } from '@/styles/theme';
import { Notice } from './notice';

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Not Paper's spinner: in a browser it renders every frame, which holds back React's deferred work. */
export function Loading() {
  return (
    <ActivityIndicator
      color={useColors().primary}
      style={styles.loading}
      accessibilityLabel={useT()('common.loading')}
    />
  );
}

interface FailureNoticeProps {
  /** With none, the phone is offline and there is no use in waiting for one. */
  error: unknown;
  onRetry: () => unknown;
}

export function FailureNotice({ error, onRetry }: FailureNoticeProps) {
  const t = useT();
  const unreachable = !error || toFailure(error).code === 'unreachable';
  return (
    <Notice
      icon={unreachable ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={
        error ? describeFailure(error, t) : t('common.failure.unreachable')
      }
      action={{ label: t('common.retry'), onPress: () => onRetry() }}
    />
  );
}

/** Loading, then an error or the data. A failed refresh keeps the data, unless it is gone for good. */
export function QueryState<Data>({
  query,
  skeleton,
  children,
}: QueryStateProps<Data>) {
  const code = query.error ? toFailure(query.error).code : undefined;
  if (query.data !== undefined && code !== 'not_found')
    return children(query.data);
  if (!code) return skeleton ?? <Loading />;
  return <FailureNotice error={query.error} onRetry={query.refetch} />;
}

const styles = StyleSheet.create({ loading: { padding: 2 * space.lg } });
