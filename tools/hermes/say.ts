// The engines' sines may differ in the last bit.
const toHundredths = (_: string, value: unknown): unknown =>
  typeof value === 'number' ? value.toFixed(2).replace(/^-(0\.00)$/, '$1') : value;
export const say = (what: string, answer: unknown): void =>
  console.log(`${what}: ${JSON.stringify(answer, toHundredths)}`);
