import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useT } from '@/i18n/locale';
import { ALL_OFF, type Switches } from '@/services/upload/upload-item';
import type { UploadQueue } from '@/services/upload/upload-queue';
import { useConnection } from '@/stores/connection.store';
import { useIsDemo } from '@/stores/session.store';
import { showToast } from '@/stores/toast.store';
import { space } from '@/styles/theme';
import { Card } from '@/components/common/card';
import { QuietText } from '@/components/common/quiet-text';
import { SwitchRow } from '@/components/common/switch-row';

const NAMES = Object.keys(ALL_OFF) as (keyof Switches)[];

interface EditSwitchesProps {
  queue: UploadQueue;
  eventId: string;
}

export function EditSwitches({ queue, eventId }: EditSwitchesProps) {
  const t = useT();
  const isDemo = useIsDemo();
  const online = useConnection((state) => state.online);
  const settings = useStore(queue.list.store, (state) => state.settings);
  const switches = useStore(
    queue.list.store,
    (state) => state.switches[eventId] ?? ALL_OFF,
  );

  function flip(name: keyof Switches, on: boolean) {
    if (isDemo) showToast(t('common.failure.demo_read_only'));
    else if (on && !online) showToast(t('upload.editsOffline'));
    else void queue.setSwitch(eventId, name, on);
  }
  return (
    <Card style={styles.card}>
      {NAMES.map((name) => (
        <SwitchRow
          key={name}
          label={t(`upload.switch.${name}`)}
          hint={t(`upload.hint.${name}`)}
          value={switches[name]}
          onChange={(on) => flip(name, on)}
        />
      ))}
      <QuietText variant="bodySmall" style={styles.note}>
        {t('upload.settings', {
          count: settings.longEdge,
          quality: settings.quality,
        })}
      </QuietText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: space.md,
    marginBottom: space.md,
    paddingVertical: space.sm,
    gap: 0,
  },
  note: { marginTop: space.xs },
});
