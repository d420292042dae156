import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Lets a test file send the app to the background and bring it back. */
export function useAppState() {
  const listeners = new Set<(state) => void>();
  beforeEach(() => {
    AppState.currentState = 'active';
    jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
      listeners.add(listener);
      return { remove: () => void listeners.delete(listener) };
    });
  });
  return (state) =>
    act(async () => {
      AppState.currentState = state;
      [...listeners].forEach((listener) => listener(state));
    });
}
