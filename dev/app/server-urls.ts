interface ServerUrls {
  apiUrl: string;
  mailUrl: string;
  pushRelayUrl: string;
}

/**
 * `npm run dev` sets the variables. Browser tests set `globalThis.serverUrls` instead, because one
 * exported build talks to a different server in each test.
 */
export const serverUrls = (globalThis as { serverUrls?: ServerUrls }).serverUrls ?? {
  apiUrl: String(process.env.EXPO_PUBLIC_API_URL),
  mailUrl: String(process.env.EXPO_PUBLIC_MAIL_URL),
  pushRelayUrl: String(process.env.EXPO_PUBLIC_PUSH_RELAY_URL),
};
