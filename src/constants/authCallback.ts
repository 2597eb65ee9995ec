/** Where the server sends the browser at the end of a social sign-in. The server's allowlist names it too. */
export const AUTH_CALLBACK_PATH = 'auth/callback';
