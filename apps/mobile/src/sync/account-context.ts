import { createContext, use } from 'react';

import type { OpenAccount } from './open-account.ts';

export const AccountContext = createContext<OpenAccount | null>(null);

export function useAccount(): OpenAccount {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount requires an AccountContext ancestor');
  return account;
}
