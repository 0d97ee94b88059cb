import { Share } from 'react-native';

export const SEND_LINK_LABEL: string = 'Send link';

/** The system's share sheet, which can also copy it. */
export async function sendLink(url: string): Promise<void> {
  await Share.share({ message: url });
}
