export type PhotoSource = 'library' | 'camera';

export const PHOTO_SOURCES: readonly PhotoSource[] = ['library', 'camera'];

/** React Native streams a form's file from its address. */
export function formFile(uri: string, type: string): Promise<Blob> {
  return Promise.resolve({ uri, type, name: 'photo' } as unknown as Blob);
}
