import type * as Phone from './openingLink';

/** The address that the page was opened with. Its query may hold a secret, so it is taken out of the history. */
export const takeOpeningLink: typeof Phone.takeOpeningLink = () => {
  const { href, pathname } = window.location;
  window.history.replaceState(null, '', pathname);
  return href;
};

export const keepInAddress: typeof Phone.keepInAddress = (query) =>
  window.history.replaceState(null, '', window.location.pathname + query);
