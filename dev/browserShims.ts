import { Appearance, TextInput } from 'react-native';

const STYLES = `
  /* react-native-safe-area-context measures this element. The padding stands for a status bar and a home indicator. */
  body > div[style*="safe-area-inset"] { padding: 47px 0 34px !important; }
  /* A multi-line input grows with its text on a phone. */
  textarea { field-sizing: content; }
  input:focus, textarea:focus { outline: none; }
`;

/** Gives react-native-web the parts of React Native that the app and its libraries use and that it lacks. */
export function installBrowserShims(): void {
  document.head.append(Object.assign(document.createElement('style'), { textContent: STYLES }));
  Object.assign(TextInput.State, { currentlyFocusedInput: () => TextInput.State.currentlyFocusedField() });
  Object.assign(Appearance, { setColorScheme: () => undefined });
}
