/** How each activity is named and pictured. */
export const ACTIVITY_LOOKS = {
  hike: { label: 'Hike', icon: 'material:hiking' },
  cycle: { label: 'Cycle', icon: 'material:directions-bike' },
  mtb: { label: 'MTB', icon: 'material:pedal-bike' },
  run: { label: 'Run', icon: 'material:directions-run' },
  ski: { label: 'Ski', icon: 'material:downhill-skiing' },
  kayak: { label: 'Kayak', icon: 'material:kayaking' },
};
