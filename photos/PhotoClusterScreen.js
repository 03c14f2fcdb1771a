import { useInfiniteQuery } from '@tanstack/react-query';
import { PHOTOS_PER_PAGE } from '@tarnway/core/photos/photoRules';
import { useServices } from '../services/ServicesContext';
import Button from '../ui/components/Button';
import EmptyState from '../ui/components/EmptyState';
import Spinner from '../ui/components/Spinner';
import PhotoList from './components/PhotoList';
import useUndeleted from './hooks/useUndeleted';

/** An upload between two pages pushes one photo from the first onto the second. */
const withoutRepeats = ({ pages }) => [
  ...new Map(pages.flat().map((photo) => [photo.remoteId, photo])).values(),
];

/** Everyone's photos in its param `bbox`, the last shared first. */
export default function PhotoClusterScreen({ navigation, route }) {
  const { api } = useServices();
  const bbox = route.params.bbox.join(',');
  const query = useInfiniteQuery({
    queryKey: ['photos', 'pages', bbox],
    queryFn: ({ pageParam: page, signal }) =>
      api.get('/photos', { params: { bbox, page }, signal }),
    initialPageParam: 1,
    getNextPageParam: (last, pages) => (last.length === PHOTOS_PER_PAGE ? pages.length + 1 : null),
    select: withoutRepeats,
    staleTime: 0,
  });
  const photos = useUndeleted(query.data);

  function renderEnd() {
    if (query.isFetching) return <Spinner />;
    if (query.isError) {
      return (
        <EmptyState
          icon="cloud-offline-outline"
          title="Photos can’t be loaded"
          text={query.error.message}
        >
          <Button label="Try again" onPress={() => query.refetch()} />
        </EmptyState>
      );
    }
    if (photos.length > 0) return null;
    return (
      <EmptyState icon="images-outline" title="No photos here" text="They have been deleted.">
        <Button label="Back to the map" onPress={() => navigation.goBack()} />
      </EmptyState>
    );
  }

  return (
    <PhotoList
      photos={photos}
      ListFooterComponent={renderEnd()}
      onEndReached={() =>
        query.isSuccess && query.hasNextPage && !query.isFetching && query.fetchNextPage()
      }
    />
  );
}
