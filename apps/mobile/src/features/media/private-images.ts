import { requestPath } from '@seller-console/domain/core';
import type { MediaSize } from '@seller-console/domain/media';
import { firstApi } from '@/services/first-api';
import { SERVER_ORIGIN } from '@/services/server-address';
import { useSession } from '@/services/session-store';

/** It fills its parent. Key it by `id`. */
export interface PrivateImageProps {
  id: string;
  size: MediaSize;
  /** Empty where the text beside it names it. */
  label: string;
  fit: 'cover' | 'contain';
  onLoad?(dimensions: { width: number; height: number }): void;
}

export function imageAddress(id: string, size: MediaSize): string {
  return SERVER_ORIGIN + requestPath(firstApi.image, { params: { id }, query: { size } });
}

/** Buyers' photos do not stay on a device that nobody is signed in to. */
export function forgetImagesAtSignOut(forget: () => unknown): void {
  useSession.subscribe((session, before) => void (before.account && !session.account && forget()));
}
