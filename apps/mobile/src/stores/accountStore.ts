import { userSchema } from '@platesift/domain/contracts/account';
import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StoredValueDefinition, ValueStore } from './valueStore';

/** The server-owned part of the user. The profile is a synced record. */
const accountSchema = userSchema.omit({ profile: true });
export type Account = z.infer<typeof accountSchema>;

export const STORED_ACCOUNT: StoredValueDefinition<Account | null> = {
  key: 'account',
  schema: accountSchema.nullable(),
  defaultValue: null,
};

export interface AccountStore {
  /** The last known tier and quota, which are available offline. */
  state: StoreApi<Account>;
  saveAccount(user: Account): Promise<void>;
}

export function createAccountStore(values: ValueStore, initialAccount: Account): AccountStore {
  const state = createStore(() => initialAccount);

  return {
    state,
    saveAccount(user) {
      const account = accountSchema.parse(user);
      state.setState(account, true);
      return values.setValue(STORED_ACCOUNT, account);
    },
  };
}
