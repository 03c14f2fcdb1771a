import { size } from '../ui/theme';

/** The screen points that a fitted line leaves free for the search bar, buttons, card and dock. */
export const CLEAR_OF_CHROME = { top: 130, right: size.mapButton, bottom: 150 };
