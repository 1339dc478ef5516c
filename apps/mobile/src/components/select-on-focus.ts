import { Platform, type FocusEvent } from 'react-native';

/** The value for `selectTextOnFocus`. React Native Web selects in a timer, which can swallow the first key. */
export const selectsItself = Platform.OS !== 'web';

/** Call it from `onFocus` to select at once on the web. */
export function selectOnWeb({ target }: FocusEvent) {
  if (!selectsItself && target instanceof HTMLInputElement) target.select();
}
