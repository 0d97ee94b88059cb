import { type ReactElement, useRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import type { KeyPress } from '@/editor/keys';
import { useEditorState } from './useEditor';

export interface HardwareKeysProps {
  /** Answers whether the key was used. */
  onKey: (press: KeyPress) => boolean;
}

/** A phone sends a hardware keyboard's keys only to a text input, so an unseen one listens while numbers are awaited. */
export function HardwareKeys({ onKey }: HardwareKeysProps): ReactElement | null {
  const isTyping = useEditorState(
    ({ entry, sheet, selection }) => (entry.fieldKey !== null || selection?.kind === 'nextRoom') && !sheet,
  );
  const heard = useRef('');
  if (!isTyping) return null;

  function passOn(text: string): void {
    const keys = text.length < heard.current.length ? ['Backspace'] : [...text.slice(heard.current.length)];
    heard.current = text;
    for (const key of keys) onKey({ key });
  }
  return (
    <TextInput
      testID="hardware-keys"
      aria-hidden
      autoFocus
      showSoftInputOnFocus={false}
      disableKeyboardShortcuts
      autoCorrect={false}
      autoCapitalize="none"
      caretHidden
      submitBehavior="submit"
      onLayout={() => (heard.current = '')}
      onChangeText={passOn}
      onSubmitEditing={() => onKey({ key: 'Enter' })}
      style={styles.unseen}
    />
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
