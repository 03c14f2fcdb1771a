import { createStore } from 'zustand';

/** Offline means no network, or that the server's last call timed out or was refused. */
export const isOffline = ({ hasNetwork, serverAnswers }) => !hasNetwork || !serverAnswers;

export const isBackOnline = (now, before) => isOffline(before) && !isOffline(now);

const UNTRIED = { serverAnswers: true, hasTimedOut: false };

/** @param {import('../drivers/network').NetworkDriver} network */
export function createConnection(network) {
  const connection = createStore(() => ({ hasNetwork: true, ...UNTRIED }));
  network.watch((hasNetwork) => {
    // A failure on the old network says nothing about the new one.
    if (hasNetwork !== connection.getState().hasNetwork) {
      connection.setState({ hasNetwork, ...UNTRIED });
    }
  });
  return connection;
}
