import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { offsetCoordinate, type Coordinate } from '@/lib/geo';
import type { PendingReport } from '@/lib/reports/pendingReport';

import { CHICAGO } from '../../dev/fakes/positions';
import { findMarker } from './map';
import { server } from './server';

export const SERVICE_UNAVAILABLE = { status: 503, json: { code: 'service_unavailable', message: 'stubbed' } };

const POSITION_STEP_DEG = 0.25;
let positionCount = 0;

/** Returns a position out of view of every earlier one, since the tests of a file share a database. */
export function createPosition() {
  positionCount += 1;
  return { lat: CHICAGO.lat, lng: CHICAGO.lng - positionCount * POSITION_STEP_DEG };
}

export function moveNorth(position: Coordinate, distanceM: number) {
  return offsetCoordinate(position, 0, distanceM);
}

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

/** A tab has the button role on iOS and the tab role on Android, so it is found by its label. */
export async function openTab(title: string) {
  await userEvent.press(await screen.findByLabelText(new RegExp(`^${title} tab`)));
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Finds the latest toast, even if it has already timed out. */
export function findToast(text: string | RegExp) {
  return screen.findByText(text, { includeHiddenElements: true });
}

export async function requestCode(email: string) {
  await fillField('E-mail address', email);
  await pressButton('E-mail me a code');
  await screen.findByText('Check your e-mail');
}

/** Completes the open Sign-in screen up to the display name. */
export async function signInByEmail(email: string) {
  await requestCode(email);
  await fillField('Six-digit code', await server.readSignInCode(email));
}

export async function selectType(label: string) {
  await userEvent.press(await screen.findByRole('radio', { name: label }));
}

/** Opens Report from the Map and selects a type. */
export async function startReport(typeLabel: string) {
  await pressButton('Report');
  await selectType(typeLabel);
  await findMarker(/Report pin/);
}

export async function postReport(typeLabel: string) {
  await startReport(typeLabel);
  await pressButton('Post report');
}

export async function readStoredQueue(): Promise<PendingReport[]> {
  const storedValue = await AsyncStorage.getItem('ambermile.reportQueue');
  return storedValue === null ? [] : JSON.parse(storedValue).state.reports;
}
