/** expo-audio's native player, which jest-expo lacks. A sound ends as soon as it starts. */
export class FakeAudioPlayer {
  static played = [];
  listeners = new Set();

  constructor(source, _updateInterval, keepsSessionActive) {
    Object.assign(this, { source, keepsSessionActive });
  }

  addListener(_event, listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  async seekTo() {}

  play() {
    FakeAudioPlayer.played.push(this);
    this.listeners.forEach((listener) => listener({ didJustFinish: !this.loop, error: null }));
  }
}
