import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { Viewport } from '@/editor/viewport';

export type UseWheel = (surface: RefObject<View | null>, viewport: Viewport) => void;

/** A phone has no wheel. */
export const useWheel: UseWheel = () => undefined;
