import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { AuthRequest } from 'expo-auth-session';
import { createURL } from 'expo-linking';

import { AUTH_CALLBACK_PATH } from '@/constants/authCallback';
import * as api from '@/lib/api/generated';
import { useServices } from '@/lib/services';
import { setSession } from '@/lib/stores/session';

function startSession({ token, profile }: api.Session): void {
  setSession({ token, userId: profile.id, displayName: profile.displayName });
}

export function useRequestCode(): UseMutationResult<unknown, Error, string> {
  return useMutation({ mutationFn: (email) => api.startSignIn({ body: { email }, throwOnError: true }) });
}

export function useVerifyCode(): UseMutationResult<api.Session, Error, api.VerifyCodeRequest> {
  return useMutation({
    mutationFn: async (body) => (await api.verifyCode({ body, throwOnError: true })).data,
    onSuccess: startSession,
  });
}

/** Returns the server's social provider, or undefined while it is unknown or none is configured. */
export function useSignInProvider(): api.SignInProvider | undefined {
  const { data } = useQuery({
    queryKey: ['signInProviders'],
    queryFn: async ({ signal }) => (await api.listSignInProviders({ signal, throwOnError: true })).data,
  });
  return data?.providers[0];
}

/** Runs the server's OpenID Connect flow in the system browser, with PKCE. */
export function useSocialSignIn(): UseMutationResult<'signed_in' | 'cancelled' | 'refused', Error, void> {
  const { apiUrl } = useServices();
  return useMutation({
    mutationFn: async () => {
      const request = new AuthRequest({ clientId: 'ambermile', redirectUri: createURL(AUTH_CALLBACK_PATH) });
      const result = await request.promptAsync({ authorizationEndpoint: `${apiUrl}/auth/oidc/authorize` });
      if (result.type !== 'success' || !request.codeVerifier) {
        return result.type === 'error' ? 'refused' : 'cancelled';
      }
      const body = { code: result.params.code, codeVerifier: request.codeVerifier };
      startSession((await api.exchangeOidcCode({ body, throwOnError: true })).data);
      return 'signed_in';
    },
  });
}
