const { initializeApp } = require('firebase-admin/app');
const { FieldValue, getFirestore } = require('firebase-admin/firestore');
const functions = require('firebase-functions/v1');

initializeApp();

// Both steps are idempotent, so `failurePolicy` may retry the function.
exports.deleteAccountData = functions
  .runWith({ failurePolicy: true, timeoutSeconds: 540 })
  .auth.user()
  .onDelete(async ({ uid }) => {
    const firestore = getFirestore();
    // The account's token stays valid for up to an hour. The rules refuse it once this exists.
    await firestore
      .doc(`deletedUsers/${uid}`)
      .set({ deletedAt: FieldValue.serverTimestamp() });
    await firestore.recursiveDelete(firestore.doc(`users/${uid}`));
  });
