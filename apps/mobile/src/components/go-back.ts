import { router, type Href } from 'expo-router';

/** Goes back, or to the fallback when the screen was opened by its address. */
export function goBack(fallback: Href = '/') {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}
