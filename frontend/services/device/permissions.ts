/** A permission that the user refused. The message says what it was for. */
export class AccessRefused extends Error {}

export async function withPermission(asking: Promise<{ granted: boolean }>, explanation: string): Promise<void> {
  if (!(await asking).granted) throw new AccessRefused(explanation);
}
