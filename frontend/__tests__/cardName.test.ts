import { splitCardName } from '@/components/designs/cardName';

test.each([
  ['Flat (copy)', undefined],
  ['Our flat in Hackney', undefined],
  ['Flat (conflict copy 2)', ['Flat ', '(conflict copy 2)']],
  ['The house on Long Lane, with the loft (copy)', ['The house on Long Lane, with the loft ', '(copy)']],
  ['The house on Long Lane, kitchen option B', ['The house on Long Lane, kitchen ', 'option B']],
  ['🏠'.repeat(30), ['🏠'.repeat(14), '🏠'.repeat(16)]],
])('A card shows how "%s" ends', (name, lines) => expect(splitCardName(name)).toEqual(lines));
