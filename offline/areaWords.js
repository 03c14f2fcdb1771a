import { MAX_AREA_M2, MAX_SPAN_M } from '@tarnway/core/areas/limits';
import { agoText, bytesText } from '../ui/quantities';
import { totalBytesOf } from './areaRecord';

export const STATE_BADGES = {
  ready: { label: 'Ready', tone: 'success' },
  damaged: { label: 'Damaged', tone: 'danger' },
  queued: { label: 'Next in line', tone: 'accent' },
  downloading: { label: 'Downloading', tone: 'accent' },
  waiting: { label: 'Waiting for a connection', tone: 'warning' },
  paused: { label: 'Paused', tone: 'warning' },
  stopped: { label: 'Stopped', tone: 'danger' },
};

const FAULTS = {
  full: 'The phone has too little free space. Free some, and try again.',
  offline: 'The server can’t be reached. Try again in a moment.',
  garbled: 'The data keeps arriving damaged. Try again on another network.',
  regionChanged: 'The server’s map is being changed. Try again later.',
  outsideRegion: 'The server’s map does not cover this area.',
  otherFormat: 'This version of Tarnway can’t read the server’s data. Update the app.',
};

export const faultText = (code) =>
  FAULTS[code] ?? 'It could not be saved. Check the phone’s free space, and try again.';

/** For a `refusal` of `chooseCells`. */
export function refusalWords(refusal, { area, distance }) {
  if (refusal === 'outsideRegion') {
    return {
      title: 'Outside the map',
      text: 'Tarnway has no map here, so there is nothing to download.',
    };
  }
  const limits = `${area(MAX_AREA_M2)} and ${distance(MAX_SPAN_M)} across`;
  return { title: 'Too large', text: `An area can be up to ${limits}. Download it in parts.` };
}

export const heldText = ({ bytes, savedAt }) =>
  `${bytesText(bytes)} · saved ${agoText(Date.now() - Date.parse(savedAt))}`;

export function progressText({ manifest, share }) {
  if (!manifest) return 'Getting ready';
  return `${Math.floor(share * 100)}% of about ${bytesText(totalBytesOf(manifest))}`;
}

export const CONTENTS_TEXT = 'Search, places, routing, heights, and sun and moon come with it.';
