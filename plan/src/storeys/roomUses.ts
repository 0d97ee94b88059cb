export type RoomUse = 'living' | 'bedroom' | 'bathroom' | 'kitchen' | 'study';

/** The first that fits is taken, so "Bedroom with en suite" is a bedroom and "Guest bathroom" a bathroom. */
const BY_NAME: readonly (readonly [RegExp, RoomUse])[] = [
  [/bed\s?room.*(with|and|[+&])/i, 'bedroom'],
  [/\bbath|shower|toilet|\bw\.?c\b|\ben[\s-]?suite|cloak|\b(wet|wash|powder|rest)\s?room|\bloo\b/i, 'bathroom'],
  [/living|lounge|reception|sitting|\bdin(ing|er)/i, 'living'],
  [/kitchen|utility|laundry|pantry|garage/i, 'kitchen'],
  [/\bbed|nursery|guest|master|suite/i, 'bedroom'],
  [/study|office/i, 'study'],
];

/** What a room is for, as far as its name says. */
export const roomUseOf = (name = ''): RoomUse | undefined => BY_NAME.find(([words]) => words.test(name))?.[1];
