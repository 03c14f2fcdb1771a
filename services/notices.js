import { createStore } from 'zustand';

/**
 * The short message that shows over any screen.
 *
 * @typedef {{text: string, tone: 'success' | 'danger'}} Notice
 */
export function createNotices() {
  const store = createStore(() => ({ notice: null }));
  return {
    store,
    confirm: (text) => store.setState({ notice: { text, tone: 'success' } }),
    warn: (text) => store.setState({ notice: { text, tone: 'danger' } }),
    dismiss: () => store.setState({ notice: null }),
  };
}
