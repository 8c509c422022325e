import { createClient, type ApiReply, type Client } from '@driver-alert/contract';
import { noop } from '@tanstack/react-query';
import { createStore } from 'zustand';
import { openAccount, type Account } from './account';
import { createScope, shelfOf, type Phone, type SignIn } from './scope';
import type { OpenStored } from './stored';

const TOKEN_KEY = 'session.token';

interface SavedSession {
  /** The town that the user chose in place of the build's own. */
  chosenServerUrl: string | null;
  /** Its token is in the keychain. */
  signIn: Omit<SignIn, 'token'> | null;
}

interface Credentials {
  email: string;
  code: string;
  /** Another server than the current one, which becomes current if it takes the code. */
  serverUrl?: string;
}

interface SessionState {
  isRestored: boolean;
  serverUrl: string | null;
  account: Account | null;
  /** Set where it was the server that ended the last session. */
  endedByServer: { hadUnsentWrites: boolean } | null;
}

export function createSession(phone: Phone, stored: OpenStored) {
  const { device } = phone;
  const saved = stored<SavedSession>('session', 1, { chosenServerUrl: null, signIn: null });
  /** A phone may end the app while its user fetches the code from their mail. */
  const awaitedCode = stored<{ sentTo: string | null }>('awaitedCode', 1, { sentTo: null });
  const stopAwaitingCode = () => awaitedCode.setState({ sentTo: null });
  const store = createStore<SessionState>(() => ({
    isRestored: false,
    serverUrl: saved.getState().chosenServerUrl ?? device.defaultServerUrl,
    account: null,
    endedByServer: null,
  }));

  const clientFor = (serverUrl: string, token?: string): Client =>
    createClient({ serverUrl, token, fetch: device.network.fetch });

  function currentServerUrl(): string {
    const { serverUrl } = store.getState();
    if (serverUrl === null) throw new Error("Choose your town's server first.");
    return serverUrl;
  }

  function setServer(serverUrl: string) {
    if (serverUrl === store.getState().serverUrl) return;
    saved.setState({ chosenServerUrl: serverUrl });
    store.setState({ serverUrl });
  }

  function open(signIn: SignIn) {
    const scope = createScope(phone, signIn, () => {
      void close({ hadUnsentWrites: account.outbox.store.getState().pending.length > 0 });
    });
    const save = () =>
      saved.setState({ signIn: { serverUrl: scope.serverUrl, profile: scope.profile.getState() } });
    save();
    scope.onDispose(scope.profile.subscribe(save));
    const account = openAccount(scope);
    store.setState({ account, endedByServer: null });
  }

  /** Leaves nothing of the account on the phone. */
  async function close(endedByServer: SessionState['endedByServer']) {
    const { account } = store.getState();
    store.setState({ account: null, endedByServer });
    account?.dispose();
    saved.setState({ signIn: null });
    phone.queries.clear();
    device.notifications.dismissAll();
    await Promise.allSettled([device.secrets.remove(TOKEN_KEY), device.photos.discardAll()]);
  }

  /** A code is good once, so its session is held on to in case the next request fails. */
  let verified: { attempt: string; reply: ApiReply<'verifyCode'> } | undefined;

  return {
    store,
    awaitedCode,
    stopAwaitingCode,

    /** Needs no network. */
    restore: async () => {
      const { signIn } = saved.getState();
      const token = signIn && (await device.secrets.get(TOKEN_KEY).catch(() => null));
      if (token) open({ ...signIn, token });
      store.setState({ isRestored: true });
    },

    /** Takes a server once it has answered, and resolves to the name of its town. */
    chooseServer: async (serverUrl: string) => {
      const { town } = await clientFor(serverUrl)('health', {});
      setServer(serverUrl);
      return town;
    },

    requestCode: async (email: string) => {
      await clientFor(currentServerUrl())('requestLink', { body: { email } });
      awaitedCode.setState({ sentTo: email });
    },

    signIn: async ({ serverUrl = currentServerUrl(), ...body }: Credentials) => {
      const attempt = JSON.stringify([serverUrl, body.email, body.code]);
      if (verified?.attempt !== attempt) {
        verified = { attempt, reply: await clientFor(serverUrl)('verifyCode', { body }) };
      }
      const { token, user } = verified.reply;
      const { town } = await clientFor(serverUrl, token)('getTown', {});
      if (store.getState().account) await close(null);
      // A restored backup holds an account's data and not its token.
      const lastUser = saved.getState().signIn?.profile.user;
      if (lastUser && lastUser.id !== user.id) shelfOf(phone, lastUser).erase();
      await device.secrets.set(TOKEN_KEY, token);
      verified = undefined;
      setServer(serverUrl);
      open({ serverUrl, token, profile: { user, town } });
      stopAwaitingCode();
    },

    signOut: async () => {
      // Offline, the session lapses on the server by itself: its only token is erased here.
      store.getState().account?.api('signOut', {}).catch(noop);
      await close(null);
    },

    deleteAccount: async () => {
      await store.getState().account?.api('deleteMe', {});
      await close(null);
    },
  };
}
