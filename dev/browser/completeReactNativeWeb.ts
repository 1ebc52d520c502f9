import { AccessibilityInfo, Animated, Appearance, TextInput } from 'react-native';

function addFocusedInputGetter(): void {
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => document.querySelector('input:focus, textarea:focus'),
  });
}

/**
 * `findNodeHandle` throws in react-native-web. The bottom sheet then identifies a text input by
 * `getScrollableNode`, which react-native-web defines only on scroll views.
 */
function addTextInputNodeGetter(): void {
  for (const { prototype } of [HTMLInputElement, HTMLTextAreaElement]) {
    Object.assign(prototype, {
      getScrollableNode(this: HTMLElement) {
        return this;
      },
    });
  }
}

function addColorSchemeSetter(): void {
  Object.assign(Appearance, {
    setColorScheme(scheme: string) {
      document.documentElement.style.colorScheme = scheme === 'unspecified' ? 'light dark' : scheme;
    },
  });
}

/** A browser cannot detect a screen reader, and react-native-web always reports one. */
function disableScreenReaderDetection(): void {
  Object.assign(AccessibilityInfo, { isScreenReaderEnabled: async () => false });
}

/** React Native Paper sets `useNativeDriver` on every platform, and a browser has no such driver. */
function disableNativeAnimationDriver(): void {
  const { timing } = Animated;
  Object.assign(Animated, {
    timing: (...[value, config]: Parameters<typeof timing>) =>
      timing(value, { ...config, useNativeDriver: false }),
  });
}

/**
 * A covered screen keeps its size on a phone. In a browser the navigator gives it `display: none`,
 * so its list measures every row as 0 high, mounts them all and loses its scroll offset.
 */
function keepCoveredScreenSizes(): void {
  const style = document.createElement('style');
  style.textContent = `[aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    content-visibility: hidden;
  }`;
  document.head.append(style);
}

/** Adds the React Native behaviour that react-native-web lacks and the app or a library uses. */
export function completeReactNativeWeb(): void {
  addFocusedInputGetter();
  addTextInputNodeGetter();
  addColorSchemeSetter();
  disableScreenReaderDetection();
  disableNativeAnimationDriver();
  keepCoveredScreenSizes();
}
