import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { readApiUrl } from '@/lib/api/apiUrl';
import { createLiveServices } from '@/lib/live/createLiveServices';
import type { Services } from '@/lib/services';
import { Root } from '@/Root';

import { createFakeServices } from '../fakes';
import { replayTrackInDriveMode, SAMPLE_DRIVE_TRACK } from '../fakes/driveTrack';
import { PreviewMap } from './map/PreviewMap';

// In a browser, social sign-in ends in a pop-up window, which has to pass its result back.
maybeCompleteAuthSession();

window.fakeServices = createFakeServices(window.previewOptions ?? {});

const apiUrl = window.previewOptions?.apiUrl ?? readApiUrl();

const services: Services = {
  ...window.fakeServices,
  ...createLiveServices(apiUrl),
  apiUrl,
  MapView: PreviewMap,
  // A browser test moves the fake phone itself.
  location: replayTrackInDriveMode(window.fakeServices.location, window.previewOptions ? [] : SAMPLE_DRIVE_TRACK),
};

registerRootComponent(() => <Root services={services} />);
