import { DEVICE_DEFAULTS } from '../store/appStore';

const NO_ACCOUNT = DEVICE_DEFAULTS.session;

/** Methods that reach Firebase Auth reject with its error, whose `code` names the cause. */
export const createAccountService = ({
  store,
  database,
  syncService,
  wakeService,
  trackEvent,
}) => {
  const getIdentity = async () =>
    (await syncService.getCloud()).identityRepository;

  /** Widget taps go to the old store, and then widgets and reminders follow the new one. */
  const switchSession = async (session, handover) => {
    await wakeService.wake();
    await database.switchSession(session, handover);
    await wakeService.wake();
  };

  const enterAccount = async ({ userId, email }) => {
    await syncService.runWhilePaused(() =>
      switchSession(
        { userId, email, isSignedIn: true },
        { from: null, to: userId },
      ),
    );
    trackEvent('signed_in');
  };

  /** Removes the account's store from this device. Kept habits then belong to no account. */
  const releaseStore = keepHabits =>
    switchSession(NO_ACCOUNT, {
      from: store.getState().session.userId,
      to: keepHabits ? null : undefined,
    });

  const leaveAccount = task =>
    syncService.runWhilePaused(async () => {
      if (store.getState().session.userId !== null) {
        const identity = await getIdentity();
        await task(identity);
        await identity.signOut();
        trackEvent('signed_out');
      }
    });

  const detachFromAccount = () => leaveAccount(() => releaseStore(true));

  syncService.setAccountDeletedHandler(detachFromAccount);

  return {
    async signUp(email, password) {
      const identity = await getIdentity();
      await enterAccount(await identity.createAccount(email.trim(), password));
    },

    async signIn(email, password) {
      const identity = await getIdentity();
      await enterAccount(await identity.signIn(email.trim(), password));
    },

    async sendPasswordReset(email) {
      const identity = await getIdentity();
      await identity.sendPasswordReset(email.trim());
    },

    /** Kept habits still belong to the account, and their unsent changes wait for it. */
    signOut: ({ keepHabits }) =>
      leaveAccount(() =>
        keepHabits
          ? switchSession({ ...store.getState().session, isSignedIn: false })
          : releaseStore(false),
      ),

    async deleteAccount(password, { keepHabits }) {
      await syncService.waitUntilSettled();
      if (keepHabits && !store.getState().sync.isCaughtUp) {
        throw Object.assign(
          new Error('keepHabits needs a store that has caught up'),
          { code: 'amble/not-caught-up' },
        );
      }
      await leaveAccount(async identity => {
        await identity.deleteAccount(password);
        await releaseStore(keepHabits);
      });
    },

    /** Keeps the habits under no account, after the account was deleted elsewhere. */
    detachFromAccount,
  };
};
