import type { Plan } from '@event-photo-sales/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useDemoRefusal, useUserId } from '@/hooks/scouting/scouting-queries';
import { useMinute } from '@/hooks/use-minute';
import type { Teammate } from '@/hooks/scouting/use-teammates';
import { useT } from '@/i18n/locale';
import {
  allowBackground,
  startSharing,
  stopSharing,
} from '@/services/scouting/location-sharing';
import { useSharing } from '@/stores/scouting/scouting.store';
import { space, useColors } from '@/styles/theme';
import { Card } from '@/components/common/card';
import { ConfirmDialog } from '@/components/common/confirm-dialog';
import { Icon } from '@/components/common/icon';
import { QuietText } from '@/components/common/quiet-text';
import { SwitchRow } from '@/components/common/switch-row';

interface SharingCardProps {
  plan: Plan;
  teammates: Teammate[];
}

export function SharingCard({ plan, teammates }: SharingCardProps) {
  const t = useT();
  const colors = useColors();
  const userId = useUserId();
  const refuseDemo = useDemoRefusal();
  const ended = Date.parse(plan.endsAt) <= useMinute();
  const { share, stopsOwed } = useSharing();
  const reach = share?.eventId === plan.eventId ? share.reach : undefined;
  const [explaining, setExplaining] = useState(false);
  const { mutate } = useMutation({
    mutationFn: async (on: boolean) =>
      on
        ? setExplaining(await startSharing(userId, plan))
        : stopSharing(userId),
  });
  const background = useMutation({ mutationFn: allowBackground });
  const idle = stopsOwed.includes(plan.eventId) ? 'stopping' : 'off';
  return (
    <Card style={styles.card}>
      <SwitchRow
        label={t('scouting.sharing.switch')}
        hint={t(`scouting.sharing.${reach ?? (ended ? 'ended' : idle)}`)}
        value={!!reach}
        disabled={ended && !reach}
        onChange={(on) => refuseDemo() || mutate(on)}
      />
      {teammates.map(({ userId: id, name, age }) => (
        <View key={id} style={styles.teammate}>
          <Icon name="map-marker-account" size={20} color={colors.gain} />
          <Text variant="bodyMedium" style={styles.name}>
            {name}
          </Text>
          <QuietText>{age}</QuietText>
        </View>
      ))}
      {explaining && reach === 'whileOpen' && (
        <ConfirmDialog
          harmless
          title={t('scouting.sharing.background.title')}
          message={t('scouting.sharing.background.message')}
          confirmLabel={t('scouting.sharing.background.accept')}
          cancelLabel={t('scouting.sharing.background.decline')}
          onConfirm={() => {
            setExplaining(false);
            background.mutate(userId);
          }}
          onCancel={() => setExplaining(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingVertical: space.sm },
  teammate: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  name: { flex: 1 },
});
