/** About as many as one line of the narrowest card holds. */
const LINE_CHARS = 16;

/**
 * A name that may not fit a card, as two lines. The first is cut short, and the second is the name's ending, which is
 * where copies and alternatives differ. Nothing for a name that can simply wrap.
 */
export function splitCardName(name: string): [start: string, ending: string] | undefined {
  if (name.length <= LINE_CHARS) return undefined;
  const bracket = / \([^()]{1,18}\)$/.exec(name)?.index;
  if (bracket) return [name.slice(0, bracket + 1), name.slice(bracket + 1)];
  if (name.length <= 1.5 * LINE_CHARS) return undefined;
  const characters = [...name];
  const last = characters.slice(-LINE_CHARS).join('');
  const ending = last.slice(last.indexOf(' ') + 1);
  return [name.slice(0, -ending.length), ending];
}
