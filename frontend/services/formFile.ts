/** React Native's FormData takes a file by its address, and reads it natively. */
export const formFile = async (uri: string, type: string): Promise<Blob> =>
  ({ uri, type, name: 'picture' }) as unknown as Blob;
