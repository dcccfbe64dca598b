const KEY_BY_CODE = {
  'amble/not-caught-up': 'notCaughtUp',
  'auth/invalid-email': 'invalidEmail',
  'auth/missing-email': 'invalidEmail',
  'auth/missing-password': 'missingPassword',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/invalid-credential': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/user-mismatch': 'wrongCredentials',
  'auth/email-already-in-use': 'emailInUse',
  'auth/user-disabled': 'disabled',
  'auth/too-many-requests': 'tooManyRequests',
  'auth/quota-exceeded': 'tooManyRequests',
  'auth/network-request-failed': 'network',
  'auth/timeout': 'network',
  'auth/requires-recent-login': 'signInAgain',
  'auth/user-token-expired': 'signInAgain',
  'auth/invalid-user-token': 'signInAgain',
  'auth/operation-not-allowed': 'notEnabled',
  'auth/admin-restricted-operation': 'notEnabled',
  'auth/configuration-not-found': 'notEnabled',
};

export const describeAuthError = (error, t) =>
  t(`account.errors.${KEY_BY_CODE[error.code] ?? 'unknown'}`);
