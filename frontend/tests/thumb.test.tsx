// Jest has no touch system, so `touch` plays React Native's part: it offers the
// touch to the guard first, and presses only if the guard lets it go on.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { ConfirmDialog } from '@/components/common/confirm-dialog';
import { PillButton } from '@/components/common/pill-button';
import { RoundButton } from '@/components/common/round-button';
import { SwitchRow } from '@/components/common/switch-row';
import { TapGuard } from '@/components/common/tap-guard';
import { ToastHost } from '@/components/common/toast-host';
import { forgetTap } from '@/stores/tap.store';
import { dismissToast, showToast } from '@/stores/toast.store';

const done = jest.fn();

function Parts() {
  const [asking, setAsking] = useState(false);
  return (
    <TapGuard>
      <PaperProvider>
        <PillButton onPress={() => setAsking(true)}>Delete</PillButton>
        <RoundButton
          icon="chevron-right"
          accessibilityLabel="Next"
          onPress={done}
        />
        <SwitchRow label="Share" hint="" value={false} onChange={done} />
        {asking && (
          <ConfirmDialog
            title="Sure?"
            message=""
            confirmLabel="Yes"
            onConfirm={done}
            onCancel={() => setAsking(false)}
          />
        )}
        <ToastHost />
      </PaperProvider>
    </TapGuard>
  );
}

const guard = () => screen.getByTestId('tap-guard').props;
const button = (name) => screen.getByRole('button', { name });
const wait = (ms) => act(() => jest.advanceTimersByTime(ms));
const at = (pageY) => ({
  nativeEvent: { pageX: 100, pageY },
  stopPropagation: jest.fn(),
});

function touch(name, y = 100, endY = y) {
  const down = at(y);
  // Claiming the touch would stop a list from scrolling.
  expect(guard().onStartShouldSetResponderCapture(down)).toBe(false);
  act(() => void guard().onTouchMove(at(endY)));
  if (name && !down.stopPropagation.mock.calls.length)
    fireEvent.press(button(name));
  act(() => guard().onTouchEnd(at(endY)));
}

beforeEach(() => {
  jest.useFakeTimers();
  done.mockClear();
  forgetTap();
  dismissToast();
  render(<Parts />);
});
afterEach(() => jest.useRealTimers());

test.each([
  ['at once, in the same place, is dropped', 150, 108, 0],
  ['after a look counts', 600, 100, 1],
  ['at once, elsewhere, counts', 150, 144, 1],
])('a tap on the confirmation %s', (_, delay, y, count) => {
  touch('Delete');
  wait(delay);
  touch('Yes', y);
  expect(done).toHaveBeenCalledTimes(count);
});

test('taps that keep coming are not dropped for ever', () => {
  touch('Delete');
  for (let count = 0; count < 3; count++) {
    wait(200);
    touch('Yes');
  }
  expect(done).toHaveBeenCalledTimes(1);
});

test('TalkBack, which sends no touch, is never held back', () => {
  touch('Delete');
  fireEvent.press(button('Yes'));
  expect(done).toHaveBeenCalledTimes(1);
});

test('nor is VoiceOver, whose press arrives as a touch', () => {
  const [, announce] = jest
    .mocked(AccessibilityInfo.addEventListener)
    .mock.calls.findLast(([name]) => name === 'screenReaderChanged');
  act(() => announce(true));
  touch('Delete');
  touch('Yes');
  expect(done).toHaveBeenCalledTimes(1);
});

test('every tap on an arrow counts, and so does one where a drag ended', () => {
  touch(undefined, 300, 100);
  for (let count = 0; count < 3; count++) touch('Next');
  expect(done).toHaveBeenCalledTimes(3);
});

test('a switch ignores a second tap, even one that slides, and then works again', () => {
  const flip = () => fireEvent(screen.getByRole('switch'), 'valueChange', true);
  touch();
  touch(undefined, 100, 120);
  flip();
  expect(done).not.toHaveBeenCalled();
  wait(600);
  flip();
  expect(done).toHaveBeenCalledTimes(1);
});

test('a toast is spoken over a dialog, shown once, and leaves by itself', () => {
  const words = () =>
    screen.queryAllByText('Saved', { includeHiddenElements: true });
  touch('Delete');
  act(() => showToast('Saved'));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Saved',
  );
  expect(words()).toHaveLength(1);
  wait(5_000);
  expect(words()).toHaveLength(0);
});

test('after a scroll, a toast leaves with the next tap', () => {
  act(() => showToast('Saved'));
  touch(undefined, 300, 100);
  wait(6_000);
  expect(screen.getByText('Saved')).toBeTruthy();
  touch('Next');
  expect(screen.queryByText('Saved')).toBeNull();
});
