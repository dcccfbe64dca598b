import { createContext, useContext } from 'react';

export const RuntimeContext = createContext(null);

/** Returns the store, the services, and the `views` and `files` that the entry point handed in. */
export const useRuntime = () => useContext(RuntimeContext);
