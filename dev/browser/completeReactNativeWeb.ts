import { Appearance, TextInput } from 'react-native';

/** Adds the React Native functions that react-native-web lacks and the app calls. */
export function completeReactNativeWeb(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
  Object.assign(Appearance, {
    setColorScheme(scheme: string) {
      document.documentElement.style.colorScheme = scheme === 'unspecified' ? 'light dark' : scheme;
    },
  });
}
