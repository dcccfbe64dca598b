import {
  EmailAuthProvider,
  createUserWithEmailAndPassword,
  deleteUser,
  getIdTokenResult,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';

const toAccount = ({ user }) => ({ userId: user.uid, email: user.email });

export const createIdentityRepository = auth => ({
  createAccount: (email, password) =>
    createUserWithEmailAndPassword(auth, email, password).then(toAccount),

  signIn: (email, password) =>
    signInWithEmailAndPassword(auth, email, password).then(toAccount),

  signOut: () => signOut(auth),

  sendPasswordReset: email => sendPasswordResetEmail(auth, email),

  /** Firebase deletes an account only after a recent sign-in, hence `password`. */
  async deleteAccount(password) {
    const user = auth.currentUser;
    await reauthenticateWithCredential(
      user,
      EmailAuthProvider.credential(user.email, password),
    );
    await deleteUser(user);
  },

  async getUserId() {
    await auth.authStateReady();
    return auth.currentUser?.uid ?? null;
  },

  watchUserId: listener =>
    onAuthStateChanged(auth, user => listener(user?.uid ?? null)),

  /** Resolves to the issue time of a fresh token, which does not depend on the device's clock. */
  async getServerTime() {
    const { claims } = await getIdTokenResult(auth.currentUser, true);
    return Number(claims.iat) * 1000;
  },
});
