import { create } from 'zustand';

/** The secret of the reset link that is being followed. */
export const useResetLink = create<{ readonly secret?: string }>(() => ({}));

export const secretIn = (link?: string | null): string | undefined => /[?&]reset=([\w-]+)/.exec(link ?? '')?.[1];

export const followResetLink = (link?: string | null): void => useResetLink.setState({ secret: secretIn(link) });
