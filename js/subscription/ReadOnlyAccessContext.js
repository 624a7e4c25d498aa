import {createContext} from 'react';

/** Provides the function with which a lapsed account leaves the Paywall for read-only access. */
export const ReadOnlyAccessContext = createContext(null);
