import { File } from 'expo-file-system';

/** React Native's FormData takes a file by its address, and reads it natively. */
export const formFile = async (uri: string, type: string): Promise<Blob> =>
  ({ uri, type, name: 'picture', size: uri.startsWith('data:') ? uri.length : new File(uri).size }) as unknown as Blob;
