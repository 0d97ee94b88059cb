import { create } from 'zustand';

interface ResetLinkState {
  /** Of the link that is being followed. */
  readonly secret?: string;
  /** Whose password the last link changed, for Sign-in to start from. */
  readonly email?: string;
}

export const useResetLink = create<ResetLinkState>(() => ({}));

export const secretIn = (link?: string | null): string | undefined => /[?&]reset=([\w-]+)/.exec(link ?? '')?.[1];

export const followResetLink = (link?: string | null): void => useResetLink.setState({ secret: secretIn(link) });
