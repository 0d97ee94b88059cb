export { isNewerFormat, NEWER_FORMAT, parseDesign } from './design';
export { currentPasswordRule, emailRule, nameRule, passwordRule, promptRule } from './forms';
export * from './pro';
export { isRecord, type Reader, readWith } from './readers';
export * as requests from './requests';
export * from './size';
