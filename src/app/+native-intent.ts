import { AUTH_CALLBACK_PATH } from '@/constants/authCallback';

/** Android also delivers the social sign-in's redirect as a link, which must not navigate away from Sign-in. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!path.includes(AUTH_CALLBACK_PATH)) {
    return path;
  }
  return initial ? '/' : null;
}
