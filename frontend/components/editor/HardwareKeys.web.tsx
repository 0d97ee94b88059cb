import { useEffect } from 'react';
import type { HardwareKeysProps } from './HardwareKeys';

export function HardwareKeys({ onKey }: HardwareKeysProps): null {
  useEffect(() => {
    // Enter and Space belong to a button that was reached by Tab, but not to one that was merely tapped last.
    let hasTabbed = false;
    let isUsed = false;
    function listen(event: KeyboardEvent): void {
      const { key, ctrlKey, metaKey, altKey, shiftKey } = event;
      isUsed = false;
      if (event.target instanceof HTMLInputElement || (hasTabbed && (key === 'Enter' || key === ' '))) return;
      isUsed = onKey({ key, command: (ctrlKey || metaKey) && !altKey, shift: shiftKey });
      hasTabbed = !isUsed && (key === 'Tab' || hasTabbed);
      if (!isUsed) return;
      event.preventDefault();
      event.stopPropagation();
    }
    // A button in selection is pressed by the release of Space.
    const keepRelease = (event: KeyboardEvent): void => void (isUsed && event.preventDefault());
    const forgetTab = (): void => void (hasTabbed = false);
    window.addEventListener('keydown', listen, true);
    window.addEventListener('keyup', keepRelease, true);
    window.addEventListener('pointerdown', forgetTab, true);
    return () => {
      window.removeEventListener('keydown', listen, true);
      window.removeEventListener('keyup', keepRelease, true);
      window.removeEventListener('pointerdown', forgetTab, true);
    };
  }, [onKey]);
  return null;
}
