/** Returns EXPO_PUBLIC_API_URL, or else the API that `npm run dev` started on the computer named `hostname`. */
export function getApiUrl(hostname: string): string {
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;
}
