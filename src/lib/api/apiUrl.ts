/** Returns the server's address, which the bundler inlines from `EXPO_PUBLIC_API_URL`, without a trailing slash. */
export function readApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL?.trim() ?? '';
  if (!/^https?:\/\/./.test(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an http or https URL, but is "${apiUrl}"`);
  }
  return apiUrl.replace(/\/+$/, '');
}
