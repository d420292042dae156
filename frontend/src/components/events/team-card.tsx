import { Divider, Text } from 'react-native-paper';
import { useTeamShares } from '@/hooks/events/event-queries';
import { useFormat } from '@/hooks/use-format';
import { useT } from '@/i18n/locale';
import { useSession } from '@/stores/session.store';
import { Card } from '@/components/common/card';
import { QueryState } from '@/components/common/query-state';
import { AmountRow } from './amount-row';

interface TeamCardProps {
  eventId: string;
}

export function TeamCard({ eventId }: TeamCardProps) {
  const t = useT();
  const format = useFormat();
  const readerId = useSession((state) => state.session?.user.id);
  return (
    <Card testID="team">
      <Text role="heading" variant="titleMedium">
        {t('events.team.title')}
      </Text>
      <QueryState query={useTeamShares(eventId)}>
        {({ members, net, unassignedNet, currency }) => (
          <>
            {members.map(({ userId, name, role, photoCount, shareNet }) => (
              <AmountRow
                key={userId}
                label={
                  userId === readerId ? t('events.team.you', { name }) : name
                }
                detail={
                  t('events.photoCount', { count: photoCount }) +
                  (role ? '' : ` · ${t('events.team.former')}`)
                }
                amount={format.money(shareNet, currency)}
              />
            ))}
            {Number(unassignedNet) !== 0 && (
              <AmountRow
                label={t('events.team.unassigned')}
                amount={format.money(unassignedNet, currency)}
              />
            )}
            <Divider />
            <AmountRow
              strong
              label={t('events.team.total')}
              amount={format.money(net, currency)}
            />
          </>
        )}
      </QueryState>
    </Card>
  );
}
