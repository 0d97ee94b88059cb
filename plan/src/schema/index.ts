export * from './content';
export * from './crossings';
export { formatRefusal, parseDesign } from './design';
export { currentPasswordRule, emailRule, nameRule, passwordRule, promptRule } from './forms';
export * from './migrations';
export * from './pro';
export { isRecord, type Reader, readWith } from './readers';
export * as requests from './requests';
export * from './size';
