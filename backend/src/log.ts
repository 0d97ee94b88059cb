export interface Log {
  info(line: string): void;
  failure(during: string, error: unknown): void;
}

/** Drivers quote the address that they were given, password and all. */
export const withoutCredentials = (text: string): string => text.replace(/:\/\/\S*@/g, '://***@');

export const consoleLog: Log = {
  info: (line) => console.log(line),
  // Only the stack: an error's other fields can hold the request's body.
  failure: (during, error) =>
    console.error(withoutCredentials(`${during} failed: ${error instanceof Error ? error.stack : String(error)}`)),
};
