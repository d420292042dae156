import type { BravoItem, MoneyItem } from '@event-photo-sales/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { feelTap } from '@/services/haptics';
import { useLive } from '@/stores/live/live.store';

export const FRESH_MS = 3_000;
/** A rush of sales is felt as taps, not as a buzz. */
const HAPTIC_GAP_MS = 700;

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

let lastHaptic = -Infinity;

/** The sale and the bravo that landed in the last moments while today was on screen. A sale is felt too. */
export function useArrivals(isToday: boolean): Arrivals {
  const watching = useIsFocused() && isToday;
  const sale = useFresh('lastSale', watching);
  const bravo = useFresh('lastBravo', watching);
  useEffect(() => {
    if (sale?.kind !== 'sale') return;
    if (performance.now() - lastHaptic < HAPTIC_GAP_MS) return;
    lastHaptic = performance.now();
    feelTap();
  }, [sale]);
  return watching ? { sale, bravo } : {};
}
