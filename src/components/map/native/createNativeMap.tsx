import type { Provider } from 'react-native-maps';

import type { MapComponent } from '@/lib/services/map';

import { NativeMap } from './NativeMap';

/** An undefined `provider` selects the platform's default, which on iOS is Apple's map and needs no key. */
export function createNativeMap(provider: Provider): MapComponent {
  return function NativeMapWithProvider(props) {
    return <NativeMap provider={provider} {...props} />;
  };
}
