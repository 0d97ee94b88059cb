import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { Viewport } from '@/editor/viewport';

export type UseBrowserInput = (surface: RefObject<View | null>, viewport: Viewport) => void;

/** A phone has no wheel, and makes no gestures of its own from touches. */
export const useBrowserInput: UseBrowserInput = () => undefined;
