import Toast from 'react-native-toast-message';

const MS_PER_CHARACTER = 60;

/** Shows a passing message for long enough to read it. */
export function notify(message: string, type: 'info' | 'error' = 'info'): void {
  Toast.show({ type, text1: message, visibilityTime: Math.max(3000, message.length * MS_PER_CHARACTER) });
}
