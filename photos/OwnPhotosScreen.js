import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../services/ServicesContext';
import Banner from '../ui/components/Banner';
import Button from '../ui/components/Button';
import EmptyState from '../ui/components/EmptyState';
import { Column } from '../ui/components/layout';
import OfflineBanner from '../ui/components/OfflineBanner';
import Spinner from '../ui/components/Spinner';
import { countText } from '../ui/quantities';
import AddPhotoBar from './components/AddPhotoBar';
import PhotoList from './components/PhotoList';
import { isListed } from './createOwnPhotos';

const newestFirst = (a, b) => (a.createdAt < b.createdAt ? 1 : -1);

export default function OwnPhotosScreen({ navigation }) {
  const { ownPhotos } = useServices();
  const { status, records, unreadableCount } = useStore(ownPhotos.store);
  const photos = useMemo(() => [...records.values()].filter(isListed).sort(newestFirst), [records]);

  if (status === 'loading') return <Spinner />;
  if (status === 'failed') {
    return (
      <EmptyState icon="alert-circle" title="Your photos can’t be read" text="Nothing was deleted.">
        <Button label="Try again" onPress={ownPhotos.load} />
      </EmptyState>
    );
  }
  return (
    <>
      <PhotoList
        photos={photos}
        ListHeaderComponent={
          <Column>
            <OfflineBanner text="You can still add photos." />
            {unreadableCount > 0 && (
              <Banner
                icon="alert-circle"
                text={`${countText(unreadableCount, 'photo')} can’t be read. Nothing was deleted.`}
              />
            )}
          </Column>
        }
        ListEmptyComponent={
          <EmptyState
            icon="camera-outline"
            title="No photos yet"
            text="Show others a trail’s condition, a landmark or a view. With no signal, a photo waits here until you’re back online."
          />
        }
      />
      <AddPhotoBar onPicked={(draft) => navigation.navigate('PhotoUpload', { draft })} />
    </>
  );
}
