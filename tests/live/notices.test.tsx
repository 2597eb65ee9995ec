import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { setDestination } from '@/lib/stores/destination';
import { setSession } from '@/lib/stores/session';

import { CHICAGO, renderApp, server, setUpServer } from '../support';
import { setUpLifecycle, suspendApp, waitUntilIdle } from '../support/lifecycle';
import { createPosition, findToast } from '../support/spotting';
import { stubAlerts } from '../weather/steps';
import { postAccident, renderLiveApp } from './steps';

const TORNADO = { event: 'Tornado Warning', severity: 'extreme', description: 'Take cover now.' };
const FOG = { event: 'Dense Fog Advisory', severity: 'minor' };

const announceToast = jest.mocked(AccessibilityInfo.announceForAccessibility);

setUpServer({ omittedSamples: ['incidents', 'radar'] });
setUpLifecycle();

beforeEach(async () => {
  announceToast.mockClear();
  await stubAlerts();
});

/** Replaces the alerts over Chicago, and lets the app's next check for alerts finish. */
async function issueAlerts(...alerts: object[]) {
  await stubAlerts(...alerts);
  await suspendApp(2);
  await waitUntilIdle();
}

async function chooseChicago() {
  act(() => setDestination({ name: 'Chicago', region: 'Illinois', ...CHICAGO }));
  await waitUntilIdle();
}

/** A toast is announced as "message. detail"; this returns the messages. */
function listShownToasts() {
  return announceToast.mock.calls.map(([announcement]) => announcement.split('. ')[0]);
}

describe('a reporter', () => {
  test.each([
    { kind: 'confirm', voterCount: 1, expectedText: 'Your report was confirmed' },
    { kind: 'dismiss', voterCount: 3, expectedText: 'Your report was dismissed' },
  ] as const)('sees "$expectedText" far from the report', async ({ kind, voterCount, expectedText }) => {
    const { reporter, id } = await postAccident(createPosition());
    await renderLiveApp({ position: createPosition(), user: reporter });

    await server.castVotes(id, kind, voterCount);

    expect(await findToast(expectedText)).toBeOnTheScreen();
  });

  test('opens the report from its notice', async () => {
    const { reporter, id } = await postAccident(createPosition());
    await renderLiveApp({ position: createPosition(), user: reporter });
    await server.castVotes(id, 'confirm', 1);

    fireEvent.press(await findToast('View'));

    expect(await screen.findByText(/^Community report/)).toBeOnTheScreen();
  });

  test('is unregistered when the session ends', async () => {
    const user = await server.createUser();
    const app = await renderApp({ user });
    await waitFor(() => expect(app.pushGateway.registeredToken).toBe(user.session.token));

    act(() => setSession(null));

    expect(app.pushGateway.registeredToken).toBeNull();
  });

  test('sees only the latest confirmation, after leaving Drive mode', async () => {
    const { reporter, id } = await postAccident(createPosition());
    const app = await renderApp({ path: '/drive', user: reporter });
    for (const confirmCount of [1, 2]) {
      await waitUntilIdle();
      const notification = { kind: 'confirmed', incidentId: id, incidentType: 'accident', confirmCount } as const;
      act(() => app.pushGateway.deliverMessage(notification));
    }

    act(() => router.back());

    await findToast('Accident · 2 confirms');
    expect(listShownToasts()).toEqual(['Your report was confirmed']);
  });
});

describe('an alert', () => {
  test('opens from its notice', async () => {
    await renderLiveApp({ position: CHICAGO });
    await issueAlerts(TORNADO);

    fireEvent.press(await findToast('View'));

    expect(await screen.findByText('Take cover now.')).toBeOnTheScreen();
  });

  test('raises a notice at the destination', async () => {
    await renderLiveApp({ position: createPosition() });
    await chooseChicago();

    await issueAlerts(TORNADO);

    expect(await findToast(/^Chicago · until/)).toBeOnTheScreen();
  });

  test('raises a notice when the device enters its area', async () => {
    await stubAlerts(TORNADO);
    const app = await renderLiveApp({ position: createPosition() });

    await app.setPosition(CHICAGO);

    expect(await findToast(TORNADO.event)).toBeOnTheScreen();
  });

  // Notices appear most severe first, so a surplus one for the tornado would precede the one for the fog.

  test('raises no notice when it is updated', async () => {
    await renderLiveApp({ position: CHICAGO });
    await issueAlerts({ ...TORNADO, id: 'first' });
    await findToast(TORNADO.event);

    await issueAlerts({ ...TORNADO, id: 'second' }, FOG);

    await findToast(FOG.event);
    expect(listShownToasts()).toEqual([TORNADO.event, FOG.event]);
  });

  test('raises no notice when it was active at launch', async () => {
    await stubAlerts(TORNADO);
    await renderLiveApp({ position: CHICAGO });

    await issueAlerts(TORNADO, FOG);

    await findToast(FOG.event);
    expect(listShownToasts()).toEqual([FOG.event]);
  });
});
