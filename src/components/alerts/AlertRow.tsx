import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui';
import { SEVERITY_STYLES } from '@/constants/alertSeverities';
import { toneColors } from '@/constants/theme';
import type { Alert } from '@/lib/api/generated';
import { joinDetails } from '@/lib/formatting';
import { useNow } from '@/lib/hooks/useNow';
import type { LocationRole } from '@/lib/queries/persistence';
import { describeAlertPeriod, getAlertIcon } from '@/lib/weather/alerts';
import { openAlert } from '@/lib/weather/navigation';

interface AlertRowProps {
  alert: Alert;
  locationRole: LocationRole;
}

export function AlertRow({ alert, locationRole }: AlertRowProps): ReactElement {
  const now = useNow();
  const { label, tone } = SEVERITY_STYLES[alert.severity];
  return (
    <ListRow
      icon={getAlertIcon(alert)}
      iconColor={toneColors[tone]}
      title={alert.event}
      subtitle={joinDetails(label, describeAlertPeriod(alert, now))}
      onPress={() => openAlert(alert, locationRole)}
    />
  );
}
