import { useBottomSheet } from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { Sheet } from '@/components/common/sheet';

// The real sheet on the real Reanimated, whose reactions a test can silence as a busy phone does.
jest.mock('@gorhom/bottom-sheet', () =>
  jest.requireActual('@gorhom/bottom-sheet'),
);
let mockIsMissed;
jest.mock('react-native-reanimated', () => {
  const real = jest.requireActual('react-native-reanimated');
  return {
    __esModule: true,
    ...real,
    useAnimatedReaction: (prepare, react, inputs) =>
      real.useAnimatedReaction(
        prepare,
        mockIsMissed(String(prepare)) ? () => {} : react,
        inputs,
      ),
  };
});

// Under Jest a worklet captures all of React Native, which Reanimated would search if it were plain.
Object.setPrototypeOf(require('react-native'), null);

const HEIGHTS = { container: 800, handle: 24, content: 300 };
const focused = { isFocused: () => true, addListener: () => () => {} };
const onClose = jest.fn();
let sheet;

function Content() {
  sheet = useBottomSheet();
  return null;
}

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

function mount() {
  render(
    <GestureHandlerRootView>
      <PaperProvider>
        <NavigationContext value={focused}>
          <Sheet title="Order" onClose={onClose}>
            <Content />
          </Sheet>
        </NavigationContext>
      </PaperProvider>
    </GestureHandlerRootView>,
  );
}

async function layOut() {
  const tell = (name, prop, ...values) =>
    screen.UNSAFE_root.find(({ type }) => type.name === name)
      .findAll(({ props }) => props[prop])
      .find(({ type }) => typeof type === 'string')
      .props[prop](...values);
  const box = (height) => ({ nativeEvent: { layout: { height } } });
  await act(async () => {
    tell(
      'BottomSheetHostingContainerComponent',
      'onLayout',
      box(HEIGHTS.container),
    );
    tell(
      'BottomSheetHandleContainerComponent',
      'onLayout',
      box(HEIGHTS.handle),
    );
    tell(
      'BottomSheetBodyComponent',
      'onContentSizeChange',
      390,
      HEIGHTS.content,
    );
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  onClose.mockClear();
});
afterEach(() => jest.useRealTimers());

describe.each([
  ['no reaction', () => false],
  ['the container’s height', (source) => source.includes('rawContainerHeight')],
  ['every reaction', () => true],
])('with %s missed, a sheet', (_, isMissed) => {
  beforeEach(() => void (mockIsMissed = isMissed));

  test.each([0, 3_000])('opens when laid out after %d ms', async (delay) => {
    mount();
    await pass(delay);
    await layOut();
    await pass(3_000);
    expect(sheet.animatedPosition.get()).toBe(
      HEIGHTS.container - HEIGHTS.handle - HEIGHTS.content,
    );
    expect(onClose).not.toHaveBeenCalled();
  });

  test('stays closed once closed', async () => {
    mount();
    await layOut();
    await pass(3_000);
    sheet.close();
    await pass(3_000);
    expect(onClose).toHaveBeenCalledTimes(1);
    expect(sheet.animatedPosition.get()).toBe(HEIGHTS.container);
  });
});
