import type { Account, Seller } from '@seller-console/domain/accounts';
import { createContext, useContext } from 'react';
import { create } from 'zustand';

export interface Session {
  /** False until the stored sign-in has been read. */
  ready: boolean;
  account: Account | null;
}

export const useSession = create<Session>(() => ({ ready: false, account: null }));

/** A context as well as the store, so that screens still have their seller while they unmount at sign-out. */
export const SellerContext = createContext<Seller | null>(null);

export function useSeller(): Seller {
  const seller = useContext(SellerContext);
  if (!seller) throw new Error('This screen needs a registered seller');
  return seller;
}
