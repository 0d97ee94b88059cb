import type { Design } from '../model';

/** The query parameter that carries a link's secret to the app's page. */
export const LINK_PARAMETER = 'shared';

export interface LinkState {
  /** Null while the design has no link. */
  readonly url: string | null;
}

/** All that a link gives away. */
export interface SharedDesign extends Pick<Design, 'name' | 'units' | 'ceilingHeightMm' | 'formatVersion' | 'floors'> {
  /** It is a draft whose scale has not been set. */
  readonly isUnscaled?: boolean;
}

/** Whether the address leads only to the computer that it is used on. */
export const isLoopbackUrl = (url: string): boolean =>
  /^\w+:\/\/([^/?#]*@)?(localhost|127(\.\d+){3}|\[::1\])(:\d+)?([/?#]|$)/i.test(url);
