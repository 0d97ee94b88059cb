import { Clipboard } from 'react-native';
import { notify } from './notices';
import type * as Phone from './sendLink';

export const SEND_LINK_LABEL: typeof Phone.SEND_LINK_LABEL = 'Copy link';

/** Not `navigator.clipboard`, which a page served over plain http does not have. */
export const sendLink: typeof Phone.sendLink = async (url) => {
  // react-native-web answers whether it worked, although React Native's types say nothing of that.
  const isCopied: unknown = Clipboard.setString(url);
  if (!isCopied) throw new Error('This browser would not copy the link. Select it and copy it yourself.');
  notify('The link is copied.');
};
