import { MILLISECONDS_PER_MINUTE } from '../../domain/calendar';
import { COLLECTION_NAMES } from '../../domain/records';
import type { AppLifecycle } from '../core/platform';
import type { StoredValue } from '../core/storedValue';
import type { Command, RecordsService } from '../records/recordsService';
import type { CloudSession, LoadCloudBackend } from './cloudBackend';
import type { CloudIdentity, TokenRequestMode } from './cloudIdentity';
import { runWithTimeout, SyncError } from './syncError';
import type { SyncOffReason } from './syncState';
import { saveCursor, type SyncSettings } from './syncStorage';

/** A token request can show the platform's account chooser, which waits for the user. */
const TOKEN_TIMEOUT_MILLISECONDS = 3 * MILLISECONDS_PER_MINUTE;

type UnlinkReason = Extract<SyncSettings['link'], { status: 'unlinked' }>['reason'];

interface SignedInAccount {
  session: CloudSession;
  platformAccountId: string | null;
}

/** Decides which cloud account, if any, this device may exchange records with. */
export interface AccountLink {
  /** Returns why the platform account rules sync out, or null if it does not. */
  checkPlatformAccount(): Promise<'signedOut' | 'accountChanged' | null>;
  /** Returns the linked session, and makes the first link if that needs no consent. */
  openSession(): Promise<CloudSession | SyncOffReason>;
  /** Signs in without linking. Returns null if no account is authorised or the user declines. */
  signIn(mode: TokenRequestMode): Promise<SignedInAccount | null>;
  link(account: SignedInAccount): Promise<void>;
  unlink(reason: UnlinkReason): Promise<void>;
}

interface AccountLinkDependencies {
  cloudIdentity: CloudIdentity;
  loadBackend: LoadCloudBackend;
  lifecycle: AppLifecycle;
  records: RecordsService;
  syncSettings: StoredValue<SyncSettings>;
}

/** Resets the cursors and marks every record pending, so that everything is compared again. */
const resetSyncProgress: Command = async ({ repositories }) => {
  for (const collection of COLLECTION_NAMES) {
    await saveCursor(repositories, collection, null);
    await repositories[collection].markAllPending();
  }
  await repositories.deletions.clearCloudPurgedIds();
};

export function createAccountLink(dependencies: AccountLinkDependencies): AccountLink {
  const { cloudIdentity, loadBackend, lifecycle, records, syncSettings } = dependencies;
  const getLink = () => syncSettings.state.getState().link;

  async function callPlatform<Result>(
    request: () => Promise<Result>,
    timeoutMilliseconds?: number,
  ) {
    try {
      return await runWithTimeout(request, timeoutMilliseconds);
    } catch (error) {
      throw new SyncError('identity', 'the platform account is unavailable', { cause: error });
    }
  }

  async function checkPlatformAccount() {
    const account = await callPlatform(() => cloudIdentity.getAccount());
    if (account.status === 'signedOut') return 'signedOut';
    const link = getLink();
    return link.status === 'linked' && link.platformAccountId !== account.accountId
      ? 'accountChanged'
      : null;
  }

  async function signIn(mode: TokenRequestMode) {
    const account = await callPlatform(() => cloudIdentity.getAccount());
    if (account.status === 'signedOut') {
      throw new SyncError('identity', 'the platform account is signed out');
    }
    const requestToken = () => cloudIdentity.requestToken(mode);
    const token = await callPlatform(requestToken, TOKEN_TIMEOUT_MILLISECONDS);
    if (token === null) return null;
    const session = await runWithTimeout(async () => (await loadBackend()).linkAccount(token));
    return { session, platformAccountId: account.accountId };
  }

  async function link({ session, platformAccountId }: SignedInAccount) {
    // In this order, a kill between the two commits costs a repeated download and nothing else.
    await records.execute(resetSyncProgress);
    await syncSettings.update((settings) => ({
      ...settings,
      link: { status: 'linked', accountKey: session.accountKey, platformAccountId },
      hasPulled: false,
      lastSyncAt: null,
    }));
  }

  function unlink(reason: UnlinkReason) {
    return syncSettings.update((settings) => ({
      ...settings,
      link: { status: 'unlinked', reason },
      lastSyncAt: null,
    }));
  }

  async function linkAutomatically() {
    // Android shows a sheet even for an authorised account, and needs an activity for it.
    if (lifecycle.getStatus() === 'background') return 'notAuthorized';
    const account = await signIn('automatic');
    if (account === null) {
      await unlink('notAuthorized');
      return 'notAuthorized';
    }
    await link(account);
    return account.session;
  }

  async function openSession() {
    const storedLink = getLink();
    if (storedLink.status === 'neverLinked') return linkAutomatically();
    if (storedLink.status === 'unlinked') return storedLink.reason;
    const session = await runWithTimeout(async () => (await loadBackend()).restoreSession());
    if (session?.accountKey !== storedLink.accountKey) {
      throw new SyncError('sessionEnded', 'no session is stored for the linked account');
    }
    return session;
  }

  return { checkPlatformAccount, openSession, signIn, link, unlink };
}
