import { stringify } from 'safe-stable-stringify';
import type { Design } from '../model';
import { migrate } from './migrations';

/** The fields that describe the record and not the home. Any other field is content, which is undone and compared. */
const BOOKKEEPING = [
  'id',
  'ownerId',
  'formatVersion',
  'thumbnailUrl',
  'source',
  'copyOf',
  'conflictOf',
  'variantOf',
  'version',
  'createdAt',
  'updatedAt',
  'deletedAt',
] as const satisfies readonly (keyof Design)[];

export type DesignContent = Omit<Design, (typeof BOOKKEEPING)[number]>;

const isBookkeeping = ([key]: [string, unknown]): boolean => BOOKKEEPING.some((field) => field === key);

/** What the user made, in the current format. */
export const contentOf = (design: Design): DesignContent =>
  Object.fromEntries(Object.entries(migrate(design)).filter((entry) => !isBookkeeping(entry))) as DesignContent;

/** The same record, holding other content. A field that the content lacks is gone. */
export const withContent = (design: Design, content: DesignContent): Design =>
  ({ ...Object.fromEntries(Object.entries(migrate(design)).filter(isBookkeeping)), ...content }) as Design;

/** The same text for the same content, whatever its format or the order of its fields. */
const contentText = (design: Design): string => stringify(contentOf(design));

export const haveEqualContent = (a: Design, b: Design): boolean => contentText(a) === contentText(b);
