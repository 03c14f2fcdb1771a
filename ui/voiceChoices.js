export const VOICE_CHOICES = [
  { value: 'on', label: 'On', icon: 'volume-high', hint: 'Guidance speaks and beeps.' },
  {
    value: 'voiceOnly',
    label: 'Voice only',
    icon: 'material:record-voice-over',
    hint: 'Guidance speaks, with no beeps.',
  },
  { value: 'off', label: 'Off', icon: 'volume-mute', hint: 'Guidance is silent.' },
];
