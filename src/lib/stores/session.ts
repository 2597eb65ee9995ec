import * as z from 'zod';
import { create } from 'zustand';

import type { Services, Unsubscribe } from '@/lib/services';

export const SESSION_STORAGE_KEY = 'ambermile.session.v1';

const sessionSchema = z.object({ token: z.string(), userId: z.string(), displayName: z.string().nullable() });

export type DeviceSession = z.infer<typeof sessionSchema>;

interface SessionState {
  session: DeviceSession | null;
  /** The user whose token the server rejected, until the next sign-in. */
  expiredUserId: string | null;
}

export const useSessionStore = create<SessionState>()(() => ({ session: null, expiredUserId: null }));

export function setSession(session: DeviceSession | null): void {
  useSessionStore.setState({ session, expiredUserId: null });
}

export function expireSession(): void {
  useSessionStore.setState(({ session }) => ({ session: null, expiredUserId: session?.userId ?? null }));
}

export function useSession(): DeviceSession | null {
  return useSessionStore((state) => state.session);
}

export function useIsSessionExpired(): boolean {
  return useSessionStore((state) => state.expiredUserId !== null);
}

/** Whether the user can report and vote, which needs a session and a display name. */
export function useCanContribute(): boolean {
  return useSessionStore((state) => Boolean(state.session?.displayName));
}

/** Restores the session from secure storage, and writes each later change back until unsubscribed. */
export async function persistSession({ secureStorage, crashReporter }: Services): Promise<Unsubscribe> {
  try {
    const storedValue = await secureStorage.getItem(SESSION_STORAGE_KEY);
    setSession(storedValue === null ? null : sessionSchema.parse(JSON.parse(storedValue)));
  } catch {
    // The cause is left out because a JSON syntax error quotes the stored token.
    crashReporter.captureError(new Error(`secure storage value ${SESSION_STORAGE_KEY} is unreadable`));
  }

  return useSessionStore.subscribe(({ session }) => {
    const write = session
      ? secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session))
      : secureStorage.removeItem(SESSION_STORAGE_KEY);
    write.catch((error: unknown) => crashReporter.captureError(error));
  });
}
