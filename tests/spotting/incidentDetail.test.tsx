import { randomUUID } from 'node:crypto';

import { act, screen, waitFor } from '@testing-library/react-native';

import { selectIncident } from '@/lib/stores/mapPanel';

import { pressMarker, queryMarkers, findMarker, renderApp, server, setUpServer } from '../support';
import {
  createPosition,
  fillField,
  findToast,
  pressButton,
  selectType,
  SERVICE_UNAVAILABLE,
  signInByEmail,
} from '../support/spotting';

setUpServer({ omittedSamples: ['incidents', 'radar', 'alerts'] });

async function createReport() {
  const position = createPosition();
  const reporter = await server.createUser();
  const incident = await reporter.createIncident({ type: 'accident', note: 'Two lanes blocked', ...position });
  return { position, reporter, incident, path: `/incident/${incident.id}` };
}

describe('reading', () => {
  test('a link opens the report with its note and reporter', async () => {
    const { path, reporter } = await createReport();

    await renderApp({ path });

    expect(await screen.findByText('Two lanes blocked')).toBeVisible();
    expect(screen.getByText(reporter.session.displayName!)).toBeVisible();
  });

  test('a link to an unknown incident leads back to the Map', async () => {
    await renderApp({ path: `/incident/${randomUUID()}` });

    await pressButton('Back to the map');

    expect(await screen.findByRole('button', { name: 'Report' })).toBeVisible();
  });

  test('a provider incident without an expiry lasts until further notice', async () => {
    const { path, incident } = await createReport();
    server.proxy.stubRoute(`GET /incidents/${incident.id}`, {
      json: { ...incident, source: 'provider', attribution: 'Illinois DOT', reporterName: null, expiresAt: null },
    });

    await renderApp({ path });

    expect(await screen.findByText('Until further notice')).toBeVisible();
  });

  test("a reopened report shows the map's newer counts while its own request is pending", async () => {
    const { path, incident } = await createReport();
    await renderApp({ path });
    await pressButton('Close');
    server.proxy.stubRoute(`GET /incidents/${incident.id}`, 'hang');

    await act(async () => selectIncident({ ...incident, confirmCount: 2 }));

    expect(await screen.findByLabelText('Confirms: 2')).toBeVisible();
  });

  test('a report that was deleted since the map loaded is no longer active', async () => {
    const { position, reporter, incident } = await createReport();
    await renderApp({ position });
    await findMarker(/Accident/);
    server.proxy.stubRoute('GET /incidents', 'hang');
    await reporter.deleteIncident(incident.id);

    await pressMarker(/Accident/);

    expect(await screen.findByText('No longer active. It has been removed.')).toBeVisible();
  });
});

describe('voting', () => {
  test('becomes available on the same report after Sign-in', async () => {
    const { path } = await createReport();
    await renderApp({ path });

    await pressButton('Sign in to answer');
    await signInByEmail((await server.createUser()).email);

    expect(await screen.findByRole('button', { name: 'Confirm' })).toBeEnabled();
  });

  test('allows one switch', async () => {
    const { path } = await createReport();
    await renderApp({ path, user: await server.createUser() });

    await pressButton('Confirm');
    await pressButton('Dismiss instead');

    expect(await screen.findByLabelText('Dismisses: 1')).toBeVisible();
    expect(screen.queryByRole('button', { name: /Confirm/ })).toBeNull();
  });

  test('is disabled offline', async () => {
    const { position } = await createReport();
    const app = await renderApp({ position, user: await server.createUser() });
    await findMarker(/Accident/);
    await app.setOnline(false);

    await pressMarker(/Accident/);

    expect(await screen.findByRole('button', { name: 'Confirm' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Dismiss' })).toBeDisabled();
  });

  test('shows a failure', async () => {
    const { path, incident } = await createReport();
    server.proxy.stubRoute(`POST /incidents/${incident.id}/vote`, SERVICE_UNAVAILABLE);
    await renderApp({ path, user: await server.createUser() });

    await pressButton('Confirm');

    expect(await screen.findByText(/Ambermile is unavailable right now/)).toBeVisible();
  });
});

describe("the user's own report", () => {
  test('shows an edited type and note', async () => {
    const { path, reporter } = await createReport();
    await renderApp({ path, user: reporter });

    await pressButton('Edit');
    await selectType('Debris');
    await fillField('Note (optional)', 'Bumper in the left lane');
    await pressButton('Save changes');

    expect(await screen.findByText('Bumper in the left lane')).toBeVisible();
    expect(screen.getByRole('heading', { name: 'Debris' })).toBeVisible();
  });

  test('keeps an edit through an expired session', async () => {
    const { path, reporter, incident } = await createReport();
    await renderApp({ path, user: reporter });
    await pressButton('Edit');
    await fillField('Note (optional)', 'Now on the shoulder');
    await reporter.deleteSession();

    await pressButton('Save changes');
    await pressButton('Sign in');
    await signInByEmail(reporter.email);
    await pressButton('Save changes');

    await findToast('Report updated');
    expect((await reporter.getIncident(incident.id)).note).toBe('Now on the shoulder');
  });

  test('leaves the map when it is deleted', async () => {
    const { position, reporter } = await createReport();
    await renderApp({ position, user: reporter });
    await pressMarker(/Accident/);

    await pressButton('Delete');
    await pressButton('Delete report');

    await waitFor(() => expect(queryMarkers(/Accident/).length).toBe(0));
    expect(await reporter.listIncidentsAround(position)).toEqual([]);
  });

  test('is recognised offline', async () => {
    const { position, reporter } = await createReport();
    const app = await renderApp({ position, user: reporter });
    await findMarker(/Accident/);
    await app.setOnline(false);

    await pressMarker(/Accident/);

    expect(await screen.findByRole('button', { name: 'Edit' })).toBeDisabled();
  });
});
