import { Dimensions } from 'react-native';

// Jest's own window is wide enough for two panes.
Dimensions.set({ window: { ...Dimensions.get('window'), width: 390 } });
