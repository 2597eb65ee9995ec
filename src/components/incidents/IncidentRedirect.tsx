import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import type { Incident } from '@/lib/api/generated';
import { openIncident } from '@/lib/navigation';

/** Leaves the current screen for the Map, with `incident` open. */
export function IncidentRedirect({ incident }: { incident: Incident }): null {
  useFocusEffect(useCallback(() => openIncident(incident), [incident]));
  return null;
}
