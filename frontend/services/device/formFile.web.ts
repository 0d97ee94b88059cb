import type * as Phone from './formFile';

export const formFile: typeof Phone.formFile = async (uri) => (await fetch(uri)).blob();
