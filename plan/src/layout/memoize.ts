/** Keeps a function's answer for as long as its immutable argument lives. */
export function memoize<Key extends object, Value>(work: (key: Key) => Value): (key: Key) => Value {
  const answers = new WeakMap<Key, Value>();
  return (key) => {
    let answer = answers.get(key);
    if (answer === undefined && !answers.has(key)) answers.set(key, (answer = work(key)));
    return answer as Value;
  };
}
