import { useMutation } from '@tanstack/react-query';
import { gpxFileName, writeRouteGpx, writeTrackGpx } from '@tarnway/core/gpx/writeGpx';
import { runInSlices } from '@tarnway/core/jobs/runInSlices';
import { useServices } from '../../services/ServicesContext';

const WRITERS = { routes: writeRouteGpx, tracks: writeTrackGpx };

/** `mutate(item)` hands a route or track to the share sheet as a GPX file. */
export default function useGpxExport(kind) {
  const { drivers, notices } = useServices();
  return useMutation({
    mutationFn: (item) =>
      drivers.documents.share(
        { name: gpxFileName(item.name), mimeType: 'application/gpx+xml' },
        (append) => runInSlices(WRITERS[kind](item, append)),
      ),
    onError: () => notices.warn('The GPX file could not be shared. Is the phone full?'),
    // The cache would otherwise hold on to all the points.
    gcTime: 0,
  });
}
