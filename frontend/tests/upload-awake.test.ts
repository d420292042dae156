import { renderHook, waitFor } from '@testing-library/react-native';
import { join } from 'node:path';

// Both platforms keep a set of tags, and stay awake while it holds one.
const tags = new Set();
let releases = 0;
jest.doMock(
  join(require.resolve('expo-keep-awake'), '../ExpoKeepAwake'),
  () => ({
    activate: async (tag) => void tags.add(tag),
    deactivate: async (tag) => void (tags.delete(tag), releases++),
  }),
);
const { useAwakeWhile } = require('@/hooks/upload/use-awake-while');

test('the end of one busy spell does not let the phone sleep through the next', async () => {
  const { rerender, unmount } = renderHook(useAwakeWhile, {
    initialProps: true,
  });
  rerender(false);
  rerender(true);
  await waitFor(() => expect(releases).toBe(1));
  expect(tags.size).toBe(1);
  unmount();
  await waitFor(() => expect(tags.size).toBe(0));
});
