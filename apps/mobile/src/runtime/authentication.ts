import { noop } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { deleteUser, requestSignInCode, revokeToken, verifySignInCode } from '../api/account';
import type { ApiError } from '../api/ApiError';
import { createApiClient } from '../api/client';
import { type Account, STORED_ACCOUNT } from '../stores/accountStore';
import { createSyncChange } from '../sync/localChanges';
import { applyServerChanges } from '../sync/serverChanges';
import { readCredentials, writeCredentials } from './credentials';
import type { RuntimeServices } from './services';
import { createSession, type Session } from './session';
import { loadUserStorage, type UserStorage } from './userStorage';

export type SignOutReason = 'token_expired' | 'account_deleted';

export type AuthState =
  | { status: 'loading' }
  | { status: 'load_failed' }
  | { status: 'signed_out'; reason: SignOutReason | null }
  | { status: 'signed_in'; session: Session };

export interface Authentication {
  state: StoreApi<AuthState>;
  /** Opens the stored sign-in, if there is one, without a request. */
  restoreSession(): Promise<void>;
  requestCode(email: string): Promise<void>;
  signIn(email: string, code: string): Promise<void>;
  /** With `keepLocalData`, unsynced records wait on the device for this user's next sign-in. */
  signOut(options: { keepLocalData: boolean }): Promise<void>;
  deleteAccount(): Promise<void>;
  /** Stops background work and keeps the stored sign-in. */
  stopSession(): void;
}

interface ActiveSession {
  session: Session;
  userStorage: UserStorage;
  abortController: AbortController;
}

export function createAuthentication(
  services: RuntimeServices,
  initialRetryDelayMs: number,
): Authentication {
  const state = createStore<AuthState>(() => ({ status: 'loading' }));
  const anonymousApi = createApiClient(services.apiUrl, services.httpAdapter);
  let active: ActiveSession | null = null;

  async function restoreSession(): Promise<void> {
    const credentials = await readCredentials(services.tokenStore);
    if (credentials) {
      const userStorage = await loadUserStorage(services, credentials.userId);
      const account = userStorage.values.getValue(STORED_ACCOUNT);
      if (account) return startSession(userStorage, credentials.token, account);
      // The iOS keychain survives a reinstall, which must not sign the previous user in.
      await services.tokenStore.deleteSecret();
    }
    state.setState({ status: 'signed_out', reason: null }, true);
  }

  async function signIn(email: string, code: string): Promise<void> {
    const { token, user } = await verifySignInCode(anonymousApi, email, code);
    const { profile, ...account } = user;
    const userStorage = await loadUserStorage(services, user.id);
    if (profile) {
      await applyServerChanges(userStorage.records, [createSyncChange('profiles', profile)]);
    }
    await userStorage.values.setValue(STORED_ACCOUNT, account);
    await writeCredentials(services.tokenStore, { userId: user.id, token });
    await startSession(userStorage, token, account);
  }

  async function startSession(
    userStorage: UserStorage,
    token: string,
    initialAccount: Account,
  ): Promise<void> {
    const abortController = new AbortController();
    const session = await createSession({
      services,
      userStorage,
      token,
      initialAccount,
      initialRetryDelayMs,
      signal: abortController.signal,
      onUnauthorized: handleUnauthorized,
    });
    active = { session, userStorage, abortController };
    state.setState({ status: 'signed_in', session }, true);
    void session.sync.requestRun();
    void session.refreshAccount();
  }

  function handleUnauthorized(error: ApiError): void {
    const isDeleted = error.code === 'account_deleted';
    endSession(isDeleted ? 'account_deleted' : 'token_expired', {
      keepLocalData: !isDeleted,
    }).catch(services.reportError);
  }

  function stopSession(): void {
    active?.abortController.abort();
    active = null;
  }

  async function endSession(
    reason: SignOutReason | null,
    { keepLocalData }: { keepLocalData: boolean },
  ): Promise<void> {
    if (!active) return;
    const { userStorage } = active;
    stopSession();
    try {
      await userStorage.close();
      if (!keepLocalData) await userStorage.deleteAllData();
    } finally {
      await services.tokenStore.deleteSecret().catch(services.reportError);
      state.setState({ status: 'signed_out', reason }, true);
    }
  }

  async function signOut(options: { keepLocalData: boolean }): Promise<void> {
    // Sign-out must work offline. A token that is not revoked is still deleted, and expires.
    if (active) revokeToken(active.session.api).catch(noop);
    await endSession(null, options);
  }

  async function deleteAccount(): Promise<void> {
    if (active) await deleteUser(active.session.api);
    await endSession('account_deleted', { keepLocalData: false });
  }

  return {
    state,
    restoreSession,
    requestCode: (email) => requestSignInCode(anonymousApi, email),
    signIn,
    signOut,
    deleteAccount,
    stopSession,
  };
}
