import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../services/ServicesContext';

/** Whether the server says that it no longer has a photo that the user published. */
export default function useIsRemoved({ status, remoteId }) {
  const { api } = useServices();
  const isPublished = status === 'published';
  const { error } = useQuery({
    queryKey: ['publishedPhoto', remoteId],
    queryFn: ({ signal }) => api.get(`/photos/${encodeURIComponent(remoteId)}`, { signal }),
    enabled: isPublished,
  });
  return isPublished && error?.code === 'noSuchPhoto';
}
