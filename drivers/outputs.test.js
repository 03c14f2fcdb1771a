import { FakeAudioPlayer } from '../tests/phone/support/FakeAudioPlayer';
import { nativeModule } from '../tests/phone/support/nativeModules';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { sound } from './sound';
import { speech } from './speech';

test.each(['Done', 'Stopped', 'Error'])(
  'speech is English, and ends when it is %s',
  async (end) => {
    const native = nativeModule('ExpoSpeech');
    native.speak.mockImplementationOnce((id) => native.emit(`Exponent.speaking${end}`, { id }));
    await speech.say('Turn left.');
    expect(native.speak).toHaveBeenLastCalledWith(
      expect.any(String),
      'Turn left.',
      expect.objectContaining({ language: 'en' }),
    );
  },
);

test('music stays down from before a beep until it is restored', async () => {
  const native = nativeModule('ExpoAudio');
  await sound.duckOthers();
  await sound.beep('turn');
  expect(native.setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  });
  const [silence, beep] = FakeAudioPlayer.played;
  expect(silence.loop).toBe(true);
  expect(beep).toMatchObject({ keepsSessionActive: true, listeners: new Set() });
  await sound.restoreOthers();
  expect(native.setIsAudioActiveAsync.mock.calls).toEqual([[true], [false]]);
});

test('a turn and a warning feel different', async () => {
  await haptics.pulse('turn');
  await haptics.pulse('warning');
  expect(nativeModule('ExpoHaptics').impactAsync).toHaveBeenCalledWith('heavy');
  expect(nativeModule('ExpoHaptics').notificationAsync).toHaveBeenCalledWith('warning');
});

test('the screen stays awake until all who keep it so have let go', () => {
  const native = nativeModule('ExpoKeepAwake');
  const letGo = keepAwake();
  keepAwake();
  expect(new Set(native.activate.mock.calls.flat()).size).toBe(2);
  expect(native.deactivate).not.toHaveBeenCalled();
  letGo();
  expect(native.deactivate.mock.calls).toEqual([native.activate.mock.calls[0]]);
});
