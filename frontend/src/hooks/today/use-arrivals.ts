import type { BravoItem, MoneyItem } from '@event-photo-sales/contract';
import { useIsFocused } from '@react-navigation/native';
import throttle from 'lodash/throttle';
import { useEffect, useState } from 'react';
import { feelTap } from '@/services/haptics';
import { useLive } from '@/stores/live/live.store';

export const FRESH_MS = 3_000;
/** A rush of sales is felt as taps, not as a buzz. */
const feelSale = throttle(feelTap, 700, { trailing: false });

export interface Arrivals {
  sale?: MoneyItem;
  bravo?: BravoItem;
}

function useFresh<Key extends 'lastSale' | 'lastBravo'>(
  key: Key,
  watching: boolean,
) {
  const [fresh, setFresh] =
    useState<ReturnType<typeof useLive.getState>[Key]>();
  useEffect(() => {
    if (!watching) return;
    return useLive.subscribe((live, before) => {
      if (live[key] !== before[key]) setFresh(live[key]);
    });
  }, [key, watching]);
  useEffect(() => {
    if (!fresh) return;
    const timer = setTimeout(() => setFresh(undefined), FRESH_MS);
    return () => clearTimeout(timer);
  }, [fresh]);
  return fresh;
}

/** The sale and the bravo that landed in the last moments while today was on screen. A sale is felt too. */
export function useArrivals(isToday: boolean): Arrivals {
  const watching = useIsFocused() && isToday;
  const sale = useFresh('lastSale', watching);
  const bravo = useFresh('lastBravo', watching);
  useEffect(() => {
    if (sale?.kind === 'sale') feelSale();
  }, [sale]);
  return watching ? { sale, bravo } : {};
}
