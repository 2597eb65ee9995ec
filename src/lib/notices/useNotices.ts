import { useEffect, useEffectEvent, useState } from 'react';

import { showToast } from '@/lib/toast';

import { useAlertNotices } from './useAlertNotices';
import { useCanShowNotice } from './useCanShowNotice';
import { useReportNotices } from './useReportNotices';

/** Shows each notice once and for its full duration, alerts first. Mount it once. */
export function useNotices(): void {
  const notices = [...useAlertNotices(), ...useReportNotices()];
  const canShowNotice = useCanShowNotice();
  const [shownKeys, setShownKeys] = useState<string[]>([]);
  const [visibleUntilMs, setVisibleUntilMs] = useState(0);
  const nextNotice = notices.find(({ key }) => !shownKeys.includes(key));
  const nextKey = nextNotice?.key;

  const showNextNotice = useEffectEvent(() => {
    if (!nextNotice) return;
    showToast(nextNotice);
    setShownKeys([...shownKeys, nextNotice.key]);
    setVisibleUntilMs(Date.now() + nextNotice.durationMs);
  });

  useEffect(() => {
    if (!canShowNotice || nextKey === undefined) return;
    const timer = setTimeout(() => showNextNotice(), Math.max(0, visibleUntilMs - Date.now()));
    return () => clearTimeout(timer);
  }, [canShowNotice, nextKey, visibleUntilMs]);
}
