import type * as Phone from './otherTabs';

export const onWriteByOtherTab: typeof Phone.onWriteByOtherTab = (listener) => {
  const onStorage = ({ key }: StorageEvent): void => listener(key);
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
};
