import { type LatLng, MINUTE_MS, type Plan } from '@event-photo-sales/contract';
import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useT } from '@/i18n/locale';
import type { Translate } from '@/i18n/translate';
import { useTeamLocations, useUserId } from './scouting-queries';
import { useMinute } from '@/hooks/use-minute';

export interface Teammate {
  userId: string;
  name: string;
  position: LatLng;
  age: string;
}

function ageOf(elapsed: number, t: Translate): string {
  const minutes = Math.floor(elapsed / MINUTE_MS);
  if (minutes < 1) return t('scouting.age.now');
  return minutes < 60
    ? t('scouting.age.minutes', { minutes })
    : t('scouting.age.hours', { hours: Math.floor(minutes / 60) });
}

/** Those who share their location, the user included, until the race ends. */
export function useTeammates({ eventId, team, endsAt }: Plan): Teammate[] {
  const t = useT();
  const me = useUserId();
  const now = useMinute();
  const ended = Date.parse(endsAt) <= now;
  const { data } = useTeamLocations(eventId, useIsFocused() && !ended);
  return useMemo(
    () =>
      team.flatMap(({ userId, name }) => {
        const share = data?.find((each) => each.userId === userId);
        if (!share || ended) return [];
        return {
          userId,
          name: userId === me ? t('scouting.you') : name,
          position: [share.lat, share.lng] as LatLng,
          age: ageOf(now - Date.parse(share.at), t),
        };
      }),
    [team, data, ended, me, now, t],
  );
}
