import type { EventTiles } from '@event-photo-sales/contract';
import { useState } from 'react';
import { Text } from 'react-native-paper';
import { useT } from '@/i18n/locale';
import type { Area } from '@/services/maps/saved-area';
import { useSavedAreas } from '@/stores/maps/saved-area.store';
import { useColors } from '@/styles/theme';
import { Sheet } from '@/components/common/sheet';
import { AreaDownload } from './area-download';
import { MapButton } from './map-button';

interface OfflineControlProps {
  eventId: string;
  area: Area | undefined;
  /** Undefined until the API has said. */
  tiles: EventTiles | null | undefined;
}

const BUTTONS = {
  unsaved: { icon: 'download', label: 'title', color: 'onSurface' },
  saving: { icon: 'progress-download', label: 'title', color: 'primary' },
  saved: { icon: 'cloud-check-outline', label: 'saved', color: 'gain' },
  unavailable: {
    icon: 'download-off',
    label: 'unavailable',
    color: 'applause',
  },
} as const;

export function OfflineControl({ eventId, area, tiles }: OfflineControlProps) {
  const t = useT();
  const colors = useColors();
  const [open, setOpen] = useState(false);
  const state = useSavedAreas(({ [eventId]: saved }) => {
    if (!area) return tiles === undefined ? 'unsaved' : 'unavailable';
    if (saved?.status === 'saving') return 'saving';
    return saved?.missing === 0 ? 'saved' : 'unsaved';
  });
  const { icon, label, color } = BUTTONS[state];
  return (
    <>
      <MapButton
        icon={icon}
        label={t(`maps.offline.${label}`)}
        color={colors[color]}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('maps.offline.title')} onClose={() => setOpen(false)}>
          {tiles?.partial && (
            <Text variant="bodyMedium">{t('maps.offline.partial')}</Text>
          )}
          {area ? (
            <AreaDownload area={area} />
          ) : (
            <Text variant="bodyLarge">
              {t(`maps.offline.${tiles === undefined ? 'unknown' : 'nothing'}`)}
            </Text>
          )}
        </Sheet>
      )}
    </>
  );
}
