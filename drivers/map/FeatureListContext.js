import { createContext } from 'react';

/** The `put` and `remove` of the surrounding FeatureList. */
export default createContext(null);
