import { useIsFocused } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useToastRoom } from '@/stores/toast-room.store';
import { Toast } from './toast';

interface ToastRoomProps extends ComponentProps<typeof Toast> {
  kind?: 'screen' | 'chosen';
}

/**
 * Where this screen shows a toast. Every `Screen` has one at its foot. Where
 * that would move a control, such as a bottom bar, place another right beside
 * the part that can shrink.
 */
export function ToastRoom({ kind = 'chosen', style }: ToastRoomProps) {
  return useToastRoom(kind, useIsFocused()) && <Toast style={style} />;
}
