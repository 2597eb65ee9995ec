import * as SecureStore from 'expo-secure-store';
import * as Speech from 'expo-speech';

import type { SecureStorage, Services, SpeechService } from '../types';
import { createNativeConnectivity } from './connectivity';
import { nativeLocation } from './location';

type DeviceServices = Pick<Services, 'location' | 'connectivity' | 'secureStorage' | 'speech'>;

const nativeSecureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key),
  setItem: (key, value) => SecureStore.setItemAsync(key, value),
  removeItem: (key) => SecureStore.deleteItemAsync(key),
};

const nativeSpeech: SpeechService = {
  // With its own audio session, iOS lowers other audio during an utterance and restores it afterwards.
  speak: (text) => Speech.speak(text, { language: 'en', useApplicationAudioSession: false }),
  stop: () => void Speech.stop(),
};

/** Creates the services that the phone's operating system provides. */
export function createDeviceServices(apiUrl: string): DeviceServices {
  return {
    location: nativeLocation,
    connectivity: createNativeConnectivity(apiUrl),
    secureStorage: nativeSecureStorage,
    speech: nativeSpeech,
  };
}
