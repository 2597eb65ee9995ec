import { TestServer, type SampleKind } from '../../dev/harness/TestServer';

/** The development server of the current test file. */
export const server = new TestServer();

/** Runs `server` for the current test file. Its database lasts for the file; route stubs last for one test. */
export function setUpServer({ omittedSamples = [] }: { omittedSamples?: SampleKind[] } = {}) {
  beforeAll(() => server.start(omittedSamples));
  beforeEach(() => server.proxy.reset());
  afterAll(() => server.stop());
}
