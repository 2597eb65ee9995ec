import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { simulateNativeMap } from './map';
import { resetStores } from './trackedZustand';

configure({ asyncUtilTimeout: 60_000 });

// axios would otherwise send loopback requests to the proxy that the environment names.
process.env.no_proxy = '127.0.0.1';

AppState.currentState = 'active';

// Answers from the real server arrive at any time, so React cannot expect every update to happen inside act().
const logError = console.error;
console.error = (message, ...parameters) => {
  if (!String(message).includes('not wrapped in act(')) {
    logError(message, ...parameters);
  }
};

beforeEach(async () => {
  simulateNativeMap();
  resetStores();
  await AsyncStorage.clear();
});
