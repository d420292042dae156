import type { BravoItem, MoneyItem } from '@event-photo-sales/contract';
import { create } from 'zustand';

interface LiveState {
  /** True only while the stream is open and caught up. */
  connected: boolean;
  /** The latest of today's that arrived live, once each: cues for a haptic or a burst of applause. */
  lastSale?: MoneyItem;
  lastBravo?: BravoItem;
}

export const useLive = create<LiveState>(() => ({ connected: false }));
