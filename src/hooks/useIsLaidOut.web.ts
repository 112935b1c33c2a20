// In a browser, everything on a screen that is behind another measures 0.
export { useIsFocused as useIsLaidOut } from 'expo-router';
