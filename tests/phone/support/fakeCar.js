import { Platform } from 'react-native';
import { carContract, mismatches } from '../../support/carContract.mjs';

/**
 * Puts a fake in the place of the native car module. It is made from this platform's Kotlin or
 * Swift: it has only their functions and events, and lists in `faults` whatever they would not take.
 */
export function installFakeCar() {
  const contract = carContract(Platform.OS);
  const listeners = {};
  const car = { contract, listeners, parts: {}, calls: [], faults: [] };
  const native = { addListener: (name, listener) => (listeners[name] = listener) };

  for (const [name, type] of Object.entries(contract.functions)) {
    native[name] = (part) => {
      car.faults.push(...mismatches(part, type, contract.records, name));
      car.calls.push(name);
      car.parts[name] = part;
    };
  }

  const expoModules = require('expo-modules-core');
  const lookUp = expoModules.requireOptionalNativeModule;
  expoModules.requireOptionalNativeModule = (name) =>
    name === contract.name ? native : lookUp(name);

  /** Resolves once all has happened that needs no timer. */
  car.settle = () => new Promise(require('node:timers').setImmediate);

  car.emit = (name, event = {}) => {
    expect(Object.keys(event)).toEqual(contract.eventFields[name]);
    listeners[name](event);
    return car.settle();
  };
  return car;
}
