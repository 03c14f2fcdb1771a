import NetInfo from '@react-native-community/netinfo';

/**
 * @typedef {object} NetworkDriver
 * @property {(onChange: (hasNetwork: boolean) => void) => () => void} watch Returns its stop.
 */

// By default iOS would probe Google. Our own calls tell whether our server can be reached.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** @type {NetworkDriver} */
export const network = {
  // null means not known yet, which is no reason to hold back a call.
  watch: (onChange) => NetInfo.addEventListener((state) => onChange(state.isConnected !== false)),
};
