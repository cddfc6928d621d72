import type { PhotoSource } from './photo-sources';

/** A phone's browser offers the camera in its own file chooser. */
export const PHOTO_SOURCES: readonly PhotoSource[] = ['library'];

export async function formFile(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}
