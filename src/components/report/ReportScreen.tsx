import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useCanContribute } from '@/lib/stores/session';

import { NewReportForm } from './NewReportForm';

export function ReportScreen(): ReactElement {
  // Only the state at opening counts: a session that expires later must not take the draft with it.
  const [canContribute] = useState(useCanContribute());
  return canContribute ? <NewReportForm /> : <Redirect href="/auth/sign-in?next=report" />;
}
