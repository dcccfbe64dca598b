import { startTransition, useEffect, useState } from 'react';

/**
 * Returns the latest result of the memoized async function `read`, or undefined
 * before the first. It reads again when `read` or `version` changes. A rejection
 * goes to the error boundary.
 */
export const useAsyncResult = (read, version) => {
  const [outcome, setOutcome] = useState({});
  useEffect(() => {
    let isCurrent = true;
    const storeOutcome = next =>
      isCurrent && startTransition(() => setOutcome(next));
    read().then(
      result => storeOutcome({ result }),
      error => storeOutcome({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [read, version]);
  if (outcome.error) {
    throw outcome.error;
  }
  return outcome.result;
};
