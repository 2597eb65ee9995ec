import { router } from 'expo-router';

import type { IncidentSummary } from '@/lib/api/generated';
import { selectIncident } from '@/lib/stores/mapPanel';
import { useSessionStore } from '@/lib/stores/session';

/** Closes every screen that covers the tabs, and shows the Map. */
export function returnToMap(): void {
  router.dismissTo('/');
}

/** Opens Incident Detail over the Map, from a screen that covers the tabs. */
export function openIncident(incident: IncidentSummary): void {
  selectIncident(incident);
  returnToMap();
}

/** Goes back, or to the Map when a link opened the screen directly. */
export function closeScreen(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

/** Opens Sign-in, which returns to the current screen once the user has a session and a display name. */
export function openSignIn(): void {
  router.navigate('/auth/sign-in');
}

/** Opens Report, by way of Sign-in if the user lacks a session or a display name. */
export function openReport(): void {
  const hasDisplayName = Boolean(useSessionStore.getState().session?.displayName);
  router.navigate(hasDisplayName ? '/report' : '/auth/sign-in?next=report');
}
