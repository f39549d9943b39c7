import { createContext, useContext } from 'react';
import { NewerDatabaseError } from '../../database/openDatabase';
import type { DeviceServices } from '../../platform/DeviceServices';
import {
  completeAccountDeletion,
  readStoredSession,
  removeOrphanedSecrets,
  removeStoredSession,
  scheduleAccountDeletion,
  type StoredSession,
  storeSession,
  UnfinishedDeletionError,
} from './accountStorage';
import { requestToken, revokeToken } from './authRequests';
import type { SignInCredentials } from './credentials';
import { openSession, type Session } from './openSession';

export type LaunchFailure = 'newerDatabase' | 'unfinishedDeletion' | 'unreadable';

export type SessionState =
  | { status: 'launching' }
  | { status: 'failed'; failure: LaunchFailure }
  | { status: 'signedOut'; isExpired: boolean }
  | { status: 'signedIn'; session: Session };

function getLaunchFailure(error: unknown): LaunchFailure {
  if (error instanceof UnfinishedDeletionError) {
    return 'unfinishedDeletion';
  }
  return error instanceof NewerDatabaseError ? 'newerDatabase' : 'unreadable';
}

/** Moves the app between launch, sign-in and an open account. At most one session is open. */
export class SessionManager {
  private session: Session | null = null;
  /** The database of one session must close before the next session opens it. */
  private closing: Promise<void> = Promise.resolve();

  constructor(
    private readonly services: DeviceServices,
    private readonly setState: (state: SessionState) => void,
  ) {}

  /** Opens the cached session, if any. It needs no network. */
  async launch(): Promise<void> {
    this.setState({ status: 'launching' });
    try {
      await this.closeSession();
      await completeAccountDeletion(this.services);
      await removeOrphanedSecrets(this.services);
      // A leftover file must not keep staff from their records. The next launch tries again.
      await this.services.files.clearTemporaryFiles().catch(() => undefined);
      const storedSession = await readStoredSession(this.services);
      if (storedSession) {
        await this.enterSession(storedSession, false);
      } else {
        this.setState({ status: 'signedOut', isExpired: false });
      }
    } catch (error) {
      this.reportFailure(error);
    }
  }

  /** Rejects with an error for `getSignInFailure`. */
  async signIn(credentials: SignInCredentials): Promise<void> {
    const { token, userId } = await requestToken(this.services, credentials);
    const storedSession = { userId, email: credentials.email, token };
    await this.closeSession();
    await storeSession(this.services, storedSession);
    await this.enterSession(storedSession, true).catch(error => this.reportFailure(error));
  }

  /** Keeps all local data. */
  async signOut(): Promise<void> {
    await removeStoredSession(this.services);
    this.revokeCurrentToken();
    this.setState({ status: 'signedOut', isExpired: false });
    await this.closeSession();
  }

  async deleteLocalData(userId: string): Promise<void> {
    await scheduleAccountDeletion(this.services, userId);
    this.revokeCurrentToken();
    await this.launch();
  }

  closeSession(): Promise<void> {
    if (this.session) {
      // A failed close loses nothing: every write was already committed.
      this.closing = this.session.close().catch(() => undefined);
      this.session = null;
    }
    return this.closing;
  }

  private async enterSession(stored: StoredSession, isPasswordVerified: boolean): Promise<void> {
    this.session = await openSession(this.services, stored, {
      isPasswordVerified,
      onUnauthorized: () => this.expireSession(),
    });
    this.setState({ status: 'signedIn', session: this.session });
  }

  private expireSession(): void {
    this.setState({ status: 'signedOut', isExpired: true });
    void this.closeSession();
    // If this fails, the same token gets another 401 after the next launch.
    removeStoredSession(this.services).catch(() => undefined);
  }

  private revokeCurrentToken(): void {
    if (this.session) {
      void revokeToken(this.services, this.session.token);
    }
  }

  private reportFailure(error: unknown): void {
    this.setState({ status: 'failed', failure: getLaunchFailure(error) });
  }
}

export const SessionManagerContext = createContext<SessionManager | null>(null);

export function useSessionManager(): SessionManager {
  const manager = useContext(SessionManagerContext);
  if (!manager) {
    throw new Error('useSessionManager requires a SessionManagerContext provider');
  }
  return manager;
}
