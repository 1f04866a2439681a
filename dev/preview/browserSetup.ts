/** Fills the gaps between react-native-web and a phone. */
import { BackHandler, TextInput } from 'react-native';

// The bottom sheet's text input calls this on blur, and react-native-web has only its deprecated predecessor.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

// react-native-web logs an error for each listener.
BackHandler.addEventListener = () => ({ remove: () => undefined });

// As on a phone: fields draw their own focus border, multiline fields grow, and a switch keeps its thumb colour.
const styleElement = document.createElement('style');
styleElement.textContent = `
  input, textarea { outline: none }
  textarea { field-sizing: content }
  div:has(+ input[role=switch]) { background-color: white !important }
`;
document.head.append(styleElement);
