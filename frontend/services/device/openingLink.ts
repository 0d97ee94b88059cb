/** A link from a mail opens in the phone's browser. In the app it is pasted instead. */
export const takeOpeningLink = (): string | undefined => undefined;

/** Only a browser has an address. */
export const keepInAddress = (_query: string): void => undefined;
