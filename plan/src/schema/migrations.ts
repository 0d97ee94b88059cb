import { type Design, FORMAT_VERSION } from '../model';

/**
 * Under each format's number, the step that makes it from the one before. Devices and servers migrate on their own and
 * compare the results, so a step uses no clock and no random id. A released step is never changed.
 */
const MIGRATIONS: Readonly<Record<number, (design: Design) => Design>> = {
  // Every field that version 2 adds is optional, and its absence means what version 1 meant.
  2: (design) => design,
};

export const NEWER_FORMAT = 'This design was made by a newer version of the app. Update the app to change it.';

/** Such a design is read-only: an edit here would drop what this release does not know. */
export const isNewerFormat = ({ formatVersion }: { readonly formatVersion?: unknown }): boolean =>
  Number.isInteger(formatVersion) && Number(formatVersion) > FORMAT_VERSION;

/** Brings a design up to the current format. One that is current or newer comes back as the same object. */
export function migrate(design: Design): Design {
  if (design.formatVersion >= FORMAT_VERSION) return design;
  const formatVersion = (design.formatVersion ?? 1) + 1;
  return migrate({ ...MIGRATIONS[formatVersion](design), formatVersion });
}
