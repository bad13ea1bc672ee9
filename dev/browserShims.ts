import { loadAsync } from 'expo-font';
import { AccessibilityInfo, Appearance, Pressable, TextInput } from 'react-native';

import { transformProps } from './transformProps';

const STYLES = `
  /* react-native-safe-area-context measures this element. The padding stands for a status bar and a home indicator. */
  body > div[style*="safe-area-inset"] { padding: 47px 0 34px !important; }
  /* A browser scrolls the container of a sheet to reveal a control that is still sliding in. A phone only clips it. */
  div[style*="overflow: hidden"] { overflow: clip !important; }
  /* A multi-line input grows with its text on a phone. */
  textarea { field-sizing: content; }
  input:focus, textarea:focus { outline: none; }
  /* A switch has the shape of the iOS control, and its thumb stays white when it is on. */
  [data-testid="switch"] { zoom: 1.4; }
  [data-testid="switch"] > :nth-child(1) { height: 100% !important; }
  [data-testid="switch"] > :nth-child(2) { scale: 0.85; background: #fff !important; }
`;

const MAX_TAP_DISTANCE = 10;

/** On a phone a drag cancels the press under it. A browser sends a click after a drag with the mouse. */
function cancelClickAfterDrag(): void {
  let start = { x: 0, y: 0 };
  addEventListener('pointerdown', ({ x, y }) => (start = { x, y }), true);
  const cancelClick = (event: MouseEvent): void => {
    const isFromPointer = event.detail > 0;
    if (isFromPointer && Math.hypot(event.x - start.x, event.y - start.y) > MAX_TAP_DISTANCE) event.stopPropagation();
  };
  addEventListener('click', cancelClick, true);
}

/** Gives react-native-web the parts of React Native that the app and its libraries use and that it lacks. */
export function installBrowserShims(): void {
  document.head.append(Object.assign(document.createElement('style'), { textContent: STYLES }));
  Object.assign(TextInput.State, { currentlyFocusedInput: () => TextInput.State.currentlyFocusedField() });
  // A phone build links the icon font into the app.
  void loadAsync({
    MaterialDesignIcons: require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
  });
  cancelClickAfterDrag();
  // A phone reports `onPressIn` at once. react-native-web waits 50 ms.
  transformProps(Reflect.get(Pressable, 'type'), (props: object) => ({ delayPressIn: 0, ...props }));
  Object.assign(AccessibilityInfo, { sendAccessibilityEvent: () => undefined });
  Object.assign(Appearance, { setColorScheme: () => undefined });
}
