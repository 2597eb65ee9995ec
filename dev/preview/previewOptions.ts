import type { FakeDeviceOptions, FakeServices } from '../fakes';

export interface PreviewOptions extends FakeDeviceOptions {
  apiUrl: string;
}

declare global {
  interface Window {
    /** Set by a browser test before the page loads. */
    previewOptions?: PreviewOptions;
    /** Lets a browser test, or a developer at the console, move the fake phone or take it offline. */
    fakeServices: FakeServices;
  }
}
