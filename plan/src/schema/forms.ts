import { string } from 'yup';
import { fitsChars, MAX_NAME_CHARS, MAX_PROMPT_CHARS, MIN_PASSWORD_CHARS } from '../model';

const MAX_EMAIL_CHARS = 254;
const MAX_PASSWORD_CHARS = 1_000;

export const emailRule = string()
  .trim()
  .lowercase()
  .required('Enter your email.')
  .max(MAX_EMAIL_CHARS, `An email address has at most ${MAX_EMAIL_CHARS} characters.`)
  .email('Enter an email address such as name@example.com.');

/** For signing in and confirming, where the length rule would only hide "wrong password". */
export const currentPasswordRule = string()
  .required('Enter your password.')
  .max(MAX_PASSWORD_CHARS, `A password has at most ${MAX_PASSWORD_CHARS} characters.`);

export const passwordRule = currentPasswordRule.test(
  'long enough',
  `Use at least ${MIN_PASSWORD_CHARS} characters.`,
  (password) => !password || !fitsChars(password, MIN_PASSWORD_CHARS - 1),
);

/** For designs, floors and rooms. */
export const nameRule = string()
  .trim()
  .required('Enter a name.')
  .test('short enough', `Use at most ${MAX_NAME_CHARS} characters.`, (name) => fitsChars(name ?? '', MAX_NAME_CHARS));

export const promptRule = string()
  .trim()
  .defined()
  .default('')
  .test('short enough', `Use at most ${MAX_PROMPT_CHARS} characters.`, (prompt) => fitsChars(prompt, MAX_PROMPT_CHARS));
