import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import * as api from '@/lib/api/generated';
import { removeReports } from '@/lib/stores/reportQueue';
import { setSession, useSession, useSessionStore } from '@/lib/stores/session';
import { normalizeText } from '@/lib/validation';

import { useCacheSlot } from './persistence';

/** Prefixes the queries of the user's own data. The user's id follows it, so accounts never share an answer. */
export const ACCOUNT_KEY = ['account'] as const;

export function useProfile(): UseQueryResult<api.Profile> {
  const userId = useSession()?.userId;
  const queryKey = [...ACCOUNT_KEY, userId, 'profile'];
  const result = useQuery({
    queryKey,
    queryFn: async ({ signal }) => (await api.getProfile({ signal, throwOnError: true })).data,
    enabled: userId !== undefined,
  });
  useCacheSlot('profile', queryKey, result);
  return result;
}

/** Returns the user's reports, newest first. */
export function useOwnIncidents(): UseInfiniteQueryResult<api.Incident[]> {
  const userId = useSession()?.userId;
  const queryKey = [...ACCOUNT_KEY, userId, 'incidents'];
  const result = useInfiniteQuery({
    queryKey,
    queryFn: async ({ pageParam, signal }) => {
      const query = { cursor: pageParam ?? undefined };
      return (await api.listOwnIncidents({ query, signal, throwOnError: true })).data;
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.incidents),
    enabled: userId !== undefined,
  });
  useCacheSlot('ownIncidents', queryKey, result);
  return result;
}

export function useSetDisplayName(): UseMutationResult<api.Profile, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (displayName) =>
      (await api.setDisplayName({ body: { displayName: normalizeText(displayName) }, throwOnError: true })).data,
    onSuccess: (profile) => {
      const { session } = useSessionStore.getState();
      if (session?.userId !== profile.id) return;
      setSession({ ...session, displayName: profile.displayName });
      queryClient.setQueryData([...ACCOUNT_KEY, profile.id, 'profile'], profile);
    },
  });
}

function removeAccountFromDevice(queryClient: QueryClient): void {
  const userId = useSessionStore.getState().session?.userId;
  removeReports((report) => report.userId === userId);
  setSession(null);
  queryClient.removeQueries({ queryKey: ACCOUNT_KEY });
}

/** Returns a function that signs out at once, also offline, and discards the account's unsent reports. */
export function useSignOut(): () => void {
  const queryClient = useQueryClient();
  const token = useSession()?.token;
  return () => {
    // If this request fails, the token is still gone from the device, which held its only copy.
    void api.deleteSession({ auth: token });
    removeAccountFromDevice(queryClient);
  };
}

export function useDeleteAccount(): UseMutationResult<unknown, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.deleteAccount({ throwOnError: true }),
    onSuccess: () => {
      removeAccountFromDevice(queryClient);
      // Any cached list can hold the account's reports or votes.
      void queryClient.invalidateQueries();
    },
  });
}
