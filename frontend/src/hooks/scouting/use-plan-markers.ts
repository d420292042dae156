import type { LatLng } from '@event-photo-sales/contract';
import { useMemo } from 'react';
import type { MapMarker } from '@/components/maps/race-map';
import { useT } from '@/i18n/locale';
import { useColors } from '@/styles/theme';
import { initialsOf, type LabelledSpot } from '@/utils/scouting/plan-markers';
import type { Teammate } from './use-teammates';

/** No spot's id holds a space. */
export const markerIdOf = ({ userId }: Teammate) => `teammate ${userId}`;

export function usePlanMarkers(
  spots: LabelledSpot[],
  teammates: Teammate[],
  point?: LatLng,
): MapMarker[] {
  const t = useT();
  const { ink, heroGradient } = useColors();
  return useMemo(() => {
    const [mine, , present] = heroGradient;
    const markers: MapMarker[] = [
      ...spots.map(({ spot, label, isMine }): MapMarker => ({
        id: spot.id,
        kind: 'spot',
        position: [spot.lat, spot.lng],
        label,
        color: isMine ? mine : ink,
        accessibilityLabel: t('scouting.spotMarker', {
          label,
          name: spot.name,
        }),
      })),
      ...teammates.map((mate): MapMarker => ({
        id: markerIdOf(mate),
        kind: 'teammate',
        position: mate.position,
        label: initialsOf(mate.name),
        color: present,
        accessibilityLabel: `${mate.name}, ${mate.age}`,
      })),
    ];
    if (point)
      markers.push({
        id: 'tapped point',
        kind: 'point',
        position: point,
        label: '',
        color: ink,
        accessibilityLabel: t('scouting.point'),
      });
    return markers;
  }, [spots, teammates, point, heroGradient, ink, t]);
}
