import { installFakeCar } from '../tests/phone/support/fakeCar';
import { nativeModule } from '../tests/phone/support/nativeModules';
import { nativeSources } from '../tests/support/carContract.mjs';

const car = installFakeCar();
const kotlin = Object.values(nativeSources('modules/guidance-voice', 'android')).join('\n');
const functions = [...kotlin.matchAll(/Function\("(\w+)"\)/g)];
const voice = Object.fromEntries(functions.map(([, name]) => [name, jest.fn()]));

const expoModules = require('expo-modules-core');
const lookUp = expoModules.requireOptionalNativeModule;
expoModules.requireOptionalNativeModule = (name) =>
  kotlin.includes(`Name("${name}")`) ? voice : lookUp(name);

test('our own voice speaks in a car and once the window is gone, and expo-speech otherwise', async () => {
  const { speech } = require('./speech');
  await require('./carLink').carLink.listen(() => {});
  await speech.say('at home');
  await car.emit('onConnect');
  await speech.say('in the car');
  await car.emit('onDisconnect');
  await speech.say('on the trail');
  voice.hasLostActivity.mockReturnValue(true);
  await speech.say('swiped away');
  await speech.stop();

  const byExpo = nativeModule('ExpoSpeech').speak.mock.calls.map(([, text]) => text);
  expect(byExpo).toEqual(['at home', 'on the trail']);
  expect(voice.say.mock.calls.flat()).toEqual(['in the car', 'swiped away']);
  expect(voice.stop).toHaveBeenCalled();
});
