import { router } from 'expo-router';
import { isTabScreen, type Destination } from './destinations';

/** A tab is returned to, never stacked on top of the screens that were opened from it. */
export function openDestination(path: Destination['path']) {
  if (isTabScreen(path) && router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}
