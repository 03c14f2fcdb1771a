import { createContext } from 'react';

/** The zoom of the surrounding map, rounded. */
export default createContext(0);
