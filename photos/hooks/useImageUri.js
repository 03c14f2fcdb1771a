import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../services/ServicesContext';

/** The address of a photo's image: its file while it waits on the phone, else `serverPath`. */
export default function useImageUri({ localUri }, serverPath) {
  const { api, drivers } = useServices();
  const { data: fileUri } = useQuery({
    queryKey: ['photoFile', localUri],
    queryFn: () => drivers.photoFiles.uriOf(localUri),
    enabled: Boolean(localUri),
  });
  return serverPath ? api.urlOf(serverPath) : fileUri;
}
