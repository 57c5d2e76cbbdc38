import { type Href, router } from 'expo-router';

/** A screen opened by a deep link has no history, so it is replaced with `fallbackHref`. */
export function goBack(fallbackHref: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackHref);
}
