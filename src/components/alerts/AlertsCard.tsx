import type { ReactElement } from 'react';

import { LoadStatusBadge } from '@/components/status/LoadStatusBadge';
import { DataCard, ListRow, LoadingRow } from '@/components/ui';
import { colors } from '@/constants/theme';
import type { AlertList } from '@/lib/api/generated';
import { formatAge } from '@/lib/formatting';
import { useNow } from '@/lib/hooks/useNow';
import type { LocationRole } from '@/lib/queries/persistence';
import type { RemoteData } from '@/lib/queries/remoteData';
import { getAlertState } from '@/lib/weather/alerts';

import { AlertRow } from './AlertRow';

const UNKNOWN_ROW = {
  icon: 'bell-off-outline',
  iconColor: colors.caution,
  subtitle: 'There may be alerts for this area',
} as const;

const STATE_ROWS = {
  none: { icon: 'check-circle', iconColor: colors.good, title: 'No alerts', subtitle: 'Checked every minute' },
  not_covered: { icon: 'earth', iconColor: colors.textSecondary, title: 'Alerts available in the US only' },
  offline: { ...UNKNOWN_ROW, title: "Can't check alerts offline" },
  failed: { ...UNKNOWN_ROW, title: "Couldn't check alerts" },
  unavailable: { ...UNKNOWN_ROW, title: 'Alerts are unavailable' },
} as const;

interface AlertsCardProps {
  alerts: RemoteData<AlertList>;
  locationRole: LocationRole;
}

export function AlertsCard({ alerts, locationRole }: AlertsCardProps): ReactElement {
  const now = useNow();
  const { data, status, receivedAtMs, refresh } = alerts;
  const state = getAlertState(alerts);
  const ageLabel = data && status !== 'current' ? `Checked ${formatAge(receivedAtMs, now)}` : undefined;
  const badge = state !== 'not_covered' && <LoadStatusBadge status={status} label={ageLabel} onRefresh={refresh} />;

  return (
    <DataCard title="Alerts" icon="bell-alert" badge={badge}>
      {data?.alerts.map((alert) => (
        <AlertRow key={alert.id} alert={alert} locationRole={locationRole} />
      ))}
      {state === 'loading' && <LoadingRow label="Checking alerts" />}
      {state !== 'loading' && state !== 'active' && <ListRow {...STATE_ROWS[state]} />}
    </DataCard>
  );
}
