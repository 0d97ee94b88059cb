import { type AxiosResponse, create as createAxios, isAxiosError } from 'axios';
import { API_URL } from '@/config/apiUrl';
import { errorIn } from './failures';
import { TIME_LIMIT_MS } from './timeLimit';

export { messageOf, NEEDS_CONNECTION, serverErrorOf } from './failures';

/** Speaks for whoever is signed in, unless a request brings its own token. */
export const http = createAxios({ baseURL: API_URL, timeout: TIME_LIMIT_MS });

export const bearer = (token?: string): { Authorization?: string } =>
  token ? { Authorization: `Bearer ${token}` } : {};

export const currentAuthorization = (): string => String(http.defaults.headers.common.Authorization ?? '');

type TokenRefused = (isAccountDeleted: boolean) => void;

let onTokenRefused: TokenRefused = () => undefined;

export function sendAs(token: string | undefined, onRefused: TokenRefused): void {
  http.defaults.headers.common.Authorization = bearer(token).Authorization;
  onTokenRefused = onRefused;
}

function watchForDeadToken(response: AxiosResponse): AxiosResponse {
  const sent = response.config.headers.Authorization;
  const isCurrentToken = Boolean(sent) && sent === currentAuthorization();
  if (isCurrentToken && errorIn(response.data)?.code === 'unauthorized')
    onTokenRefused(response.data.accountDeleted === true);
  return response;
}

http.interceptors.response.use(watchForDeadToken, (error: unknown) => {
  if (isAxiosError(error) && error.response) watchForDeadToken(error.response);
  throw error;
});
