import { useQuery } from '@tanstack/react-query';
import { imagePath } from '@tarnway/core/photos/photoRules';
import { useServices } from '../../services/ServicesContext';

/** The address of a photo's `image` or `thumbnail`, or of its file while it waits on the phone. */
export default function useImageUri({ localUri, remoteId }, size) {
  const { api, drivers } = useServices();
  const { data: fileUri } = useQuery({
    queryKey: ['photoFile', localUri],
    queryFn: () => drivers.photoFiles.uriOf(localUri),
    enabled: Boolean(localUri),
  });
  return remoteId ? api.urlOf(imagePath(remoteId, size)) : fileUri;
}
