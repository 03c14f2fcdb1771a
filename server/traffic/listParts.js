import { z } from 'zod';

export const AUTOBAHN_LISTS = ['warning', 'closure', 'roadworks'];
const MOST_MOTORWAYS = 300;

const motorwayIndex = z.object({ roads: z.array(z.string().trim()).min(1).max(MOST_MOTORWAYS) });

/** The paths of a feed's documents below its address. Most feeds are the one document at it. */
export async function listParts(format, fetchIndex) {
  if (format === 'digitraffic') return ['traffic-announcements', 'roadworks'];
  if (format !== 'autobahn') return [''];
  const { roads } = motorwayIndex.parse(JSON.parse(new TextDecoder().decode(await fetchIndex())));
  return AUTOBAHN_LISTS.flatMap((list) =>
    [...new Set(roads)].map((road) => `${encodeURIComponent(road)}/services/${list}`),
  );
}
