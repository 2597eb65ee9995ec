import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { INCIDENT_TYPE_STYLES } from '@/constants/incidentTypes';
import type { ReportNotification } from '@/lib/api/generated';
import { formatCount, joinDetails } from '@/lib/formatting';
import { ACCOUNT_KEY } from '@/lib/queries/account';
import { useServices } from '@/lib/services';
import { useSession } from '@/lib/stores/session';
import type { ToastContent } from '@/lib/toast';

import type { Notice } from './notice';

const DURATION_MS = 6000;

function describeNotification({ kind, incidentType, confirmCount }: ReportNotification): ToastContent {
  const { label } = INCIDENT_TYPE_STYLES[incidentType];
  if (kind === 'dismissed') {
    const detail = joinDetails(label, 'no longer there');
    return { message: 'Your report was dismissed', detail, tone: 'info', icon: 'history' };
  }
  const detail = joinDetails(label, formatCount(confirmCount, 'confirm'));
  return { message: 'Your report was confirmed', detail, icon: 'thumb-up' };
}

function createReportNotice(notification: ReportNotification): Notice {
  const { incidentId, kind, confirmCount } = notification;
  return {
    ...describeNotification(notification),
    key: `report:${incidentId}:${kind}:${confirmCount}`,
    durationMs: DURATION_MS,
    action: { label: 'View', onPress: () => router.navigate(`/incident/${incidentId}`) },
  };
}

/** Registers the session with the push gateway, and returns the latest notice for each of the user's reports. */
export function useReportNotices(): Notice[] {
  const { pushGateway } = useServices();
  const queryClient = useQueryClient();
  const token = useSession()?.token;
  const [noticesByIncidentId, setNoticesByIncidentId] = useState<Record<string, Notice>>({});

  useEffect(() => {
    if (token === undefined) return;
    const unsubscribe = pushGateway.onMessage((notification) => {
      const notice = createReportNotice(notification);
      setNoticesByIncidentId((notices) => ({ ...notices, [notification.incidentId]: notice }));
      void queryClient.invalidateQueries({ queryKey: ACCOUNT_KEY });
    });
    pushGateway.register(token);
    return () => {
      unsubscribe();
      pushGateway.register(null);
      setNoticesByIncidentId({});
    };
  }, [pushGateway, queryClient, token]);

  return Object.values(noticesByIncidentId);
}
