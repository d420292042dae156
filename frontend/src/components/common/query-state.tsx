import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useT } from '../../i18n/locale';
import { describeFailure, toFailure } from '../../services/failure';
import { space } from '../../styles/theme';
import { Notice } from './notice';

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

export function Loading() {
  return (
    <ActivityIndicator
      style={styles.loading}
      accessibilityLabel={useT()('common.loading')}
    />
  );
}

/** Loading, then an error or the data. A failed refresh keeps the data, unless it is gone for good. */
export function QueryState<Data>({
  query,
  skeleton,
  children,
}: QueryStateProps<Data>) {
  const t = useT();
  const code = query.error ? toFailure(query.error).code : undefined;
  if (query.data !== undefined && code !== 'not_found')
    return children(query.data);
  if (!code) return skeleton ?? <Loading />;
  return (
    <Notice
      icon={
        code === 'unreachable' ? 'cloud-off-outline' : 'alert-circle-outline'
      }
      title={describeFailure(query.error, t)}
      action={{ label: t('common.retry'), onPress: () => query.refetch() }}
    />
  );
}

const styles = StyleSheet.create({ loading: { padding: 2 * space.lg } });
