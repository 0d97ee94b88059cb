import { useEffect } from 'react';
import type { HardwareKeysProps } from './HardwareKeys';

export function HardwareKeys({ onKey }: HardwareKeysProps): null {
  useEffect(() => {
    // Enter and Space belong to a button that was reached by Tab, but not to one that was merely tapped last.
    let hasTabbed = false;
    function listen(event: KeyboardEvent): void {
      const { key, ctrlKey, metaKey, altKey, shiftKey } = event;
      if (event.target instanceof HTMLInputElement || (hasTabbed && (key === 'Enter' || key === ' '))) return;
      const isUsed = onKey({ key, command: (ctrlKey || metaKey) && !altKey, shift: shiftKey });
      hasTabbed = !isUsed && (key === 'Tab' || hasTabbed);
      if (!isUsed) return;
      event.preventDefault();
      event.stopPropagation();
    }
    const forgetTab = (): void => void (hasTabbed = false);
    window.addEventListener('keydown', listen, true);
    window.addEventListener('pointerdown', forgetTab, true);
    return () => {
      window.removeEventListener('keydown', listen, true);
      window.removeEventListener('pointerdown', forgetTab, true);
    };
  }, [onKey]);
  return null;
}
