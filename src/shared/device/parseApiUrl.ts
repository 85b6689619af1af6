export function parseApiUrl(
  url: string | undefined,
  { isHttpAllowed }: { isHttpAllowed: boolean },
): string {
  const allowedPrefixes = isHttpAllowed ? ["https://", "http://"] : ["https://"];
  if (url === undefined || !allowedPrefixes.some((prefix) => url.startsWith(prefix))) {
    throw new Error(`EXPO_PUBLIC_API_URL (${url}) must start with ${allowedPrefixes.join(" or ")}`);
  }
  return url;
}
