import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { describeError } from '@/lib/api/errorMessages';
import { classifyError } from '@/lib/api/errors';
import { openSignIn } from '@/lib/navigation';
import { useSession } from '@/lib/stores/session';

/** Shows a request's `error` in the user's words. An ended session offers Sign-in, until the user has signed in. */
export function ErrorBanner({ error }: { error: Error | null }): ReactElement | null {
  const session = useSession();
  if (!error) return null;
  const isUnauthorized = classifyError(error).code === 'unauthorized';
  if (isUnauthorized && session) return null;

  const action = isUnauthorized ? { label: 'Sign in', onPress: openSignIn } : undefined;
  return <Banner icon="alert-circle" tone="poor" message={describeError(error)} action={action} />;
}
