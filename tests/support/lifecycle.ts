import { focusManager, QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { Emitter } from '../../dev/fakes/Emitter';

const appStates = new Emitter<AppStateStatus>();
const SystemDate = Date;
let clockOffsetMs = 0;

function getShiftedTimeMs() {
  return SystemDate.now() + clockOffsetMs;
}

// Jest's fake timers would also stop the timers that requests to the real server need.
const ShiftedDate = new Proxy(SystemDate, {
  construct: (target, parameters) =>
    Reflect.construct(target, parameters.length > 0 ? parameters : [getShiftedTimeMs()]),
  get: (target, key) => (key === 'now' ? getShiftedTimeMs : Reflect.get(target, key)),
});

/** Enables `setAppState` and `advanceDeviceClock` for the current test file. */
export function setUpLifecycle() {
  beforeEach(() => {
    AppState.currentState = 'active';
    AppState.addEventListener = (_type, listener) => ({ remove: appStates.subscribe(listener) });
  });
  afterEach(() => {
    focusManager.setFocused(undefined);
    clockOffsetMs = 0;
    globalThis.Date = SystemDate;
  });
}

export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  await act(async () => appStates.emit(state));
}

export function advanceDeviceClock(minuteCount: number) {
  clockOffsetMs += minuteCount * 60_000;
  globalThis.Date = ShiftedDate;
}

/** Leaves the app in the background for `minuteCount` minutes of the device's clock, then returns to it. */
export async function suspendApp(minuteCount: number) {
  await setAppState('background');
  advanceDeviceClock(minuteCount);
  await setAppState('active');
}

export function getQueryClient() {
  return screen.UNSAFE_getByType(QueryClientProvider).props.client as QueryClient;
}

/** Waits until no query is fetching, and the screens show the answers. */
export async function waitUntilIdle() {
  await waitFor(() => expect(getQueryClient().isFetching()).toBe(0));
  await act(() => new Promise((resolve) => setTimeout(resolve)));
}
