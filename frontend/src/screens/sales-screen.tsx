import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { Notice } from '@/components/common/notice';
import { QueryState } from '@/components/common/query-state';
import { Screen } from '@/components/common/screen';
import { EventPicker } from '@/components/sales/event-picker';
import { SalesReport } from '@/components/sales/sales-report';
import { useSalesSummary } from '@/hooks/sales/sales-queries';
import { useT } from '@/i18n/locale';
import type { TabRoutes } from '@/navigation/routes';

export function SalesScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabRoutes, 'Sales'>) {
  const t = useT();
  const eventId = route.params?.eventId;
  const query = useSalesSummary(eventId);
  return (
    <Screen title={t('common.tabs.sales')} updatedAt={query.dataUpdatedAt}>
      <EventPicker
        eventId={eventId}
        onPick={(picked) => navigation.setParams({ eventId: picked })}
      />
      <QueryState query={query}>
        {(summary) =>
          summary.salesCount ? (
            <SalesReport key={eventId} eventId={eventId} summary={summary} />
          ) : (
            <Notice
              icon="chart-box-outline"
              title={t('sales.empty')}
              hint={t('sales.emptyHint')}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
