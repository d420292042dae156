import NetInfo from '@react-native-community/netinfo';

// Only our own API's answer counts, so NetInfo need not call anyone else's server.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const watchNetwork = (
  listener: (connected: boolean) => void,
): (() => void) =>
  NetInfo.addEventListener(({ isConnected }) =>
    listener(isConnected !== false),
  );
