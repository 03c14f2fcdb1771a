import { createContext } from 'react';

/** A state pair with a shared value for each open sheet, which follows its upper edge. */
export default createContext([[], null]);
