import { useStore } from 'zustand';
import { useServices } from '../services/ServicesContext';
import { ScrollPage } from '../ui/components/layout';
import DeleteButton from './components/DeleteButton';
import LargePicture from './components/LargePicture';
import PhotoFacts from './components/PhotoFacts';
import PlaceCard from './components/PlaceCard';
import ReportButton from './components/ReportButton';
import RetryButton from './components/RetryButton';
import StatusBlock from './components/StatusBlock';
import useImageUri from './hooks/useImageUri';
import useIsRemoved from './hooks/useIsRemoved';
import { titleOf } from './photoWords';

const findOwn = (records, { id, remoteId }) =>
  id ? records.get(id) : [...records.values()].find((own) => own.remoteId === remoteId);

/** Its param `photo` is a ListedPhoto, or one of the user's own. */
export default function PhotoScreen({ navigation, route }) {
  const own = useStore(useServices().ownPhotos.store, ({ records }) =>
    findOwn(records, route.params.photo),
  );
  const photo = own ?? route.params.photo;
  const uri = useImageUri(photo, 'image');
  const isRemoved = useIsRemoved(photo);
  return (
    <ScrollPage>
      {!isRemoved && (
        <LargePicture uri={uri} width={photo.width} height={photo.height} label={titleOf(photo)} />
      )}
      <PhotoFacts photo={photo} />
      {own && <StatusBlock photo={own} />}
      <RetryButton photo={photo} />
      <PlaceCard place={photo} onExpand={(bbox) => navigation.popTo('Home', { bbox })} />
      {own && own.status !== 'deleting' && (
        <DeleteButton photo={own} onDeleted={() => navigation.goBack()} />
      )}
      {!photo.id && <ReportButton photo={photo} />}
    </ScrollPage>
  );
}
