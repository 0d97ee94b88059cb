import { Image, type ImageProps } from 'expo-image';
import { type ReactElement, useMemo } from 'react';
import { API_URL } from '@/config/apiUrl';
import { bearer } from '@/services/api/http';
import { useAccount } from '@/stores/account';

interface Props extends Omit<ImageProps, 'source'> {
  /** A `/media` path, as the server gives it. */
  url: string;
}

const MEDIA_PATH = /^\/media\/[\w.-]+$/;

/** Shows one of the user's own pictures. The token goes to our server's media and nowhere else. */
export function PrivateImage({ url, ...rest }: Props): ReactElement {
  const token = useAccount((account) => account.token);
  // On the web, each new source object is fetched again.
  const source = useMemo(
    () => (token && MEDIA_PATH.test(url) ? { uri: API_URL + url, headers: bearer(token) } : null),
    [url, token],
  );
  return <Image source={source} contentFit="contain" {...rest} />;
}
