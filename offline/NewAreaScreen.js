import EmptyState from '../ui/components/EmptyState';
import { ScrollPage } from '../ui/components/layout';
import OfflineBanner from '../ui/components/OfflineBanner';
import Spinner from '../ui/components/Spinner';
import useQuantities from '../ui/hooks/useQuantities';
import { refusalWords } from './areaWords';
import AreaForm from './components/AreaForm';
import useWantedArea from './hooks/useWantedArea';

/** Shows what a download would take, and starts it. Its params are a source of `useWantedArea`. */
export default function NewAreaScreen({ navigation, route: { params } }) {
  const { data: wanted, isLoading, isError } = useWantedArea(params);
  const quantities = useQuantities();
  const handleStarted = (id) =>
    params.bbox ? navigation.popTo('Areas') : navigation.replace('Area', { id });

  return (
    <ScrollPage>
      <OfflineBanner text="A download needs a connection." />
      {isLoading && <Spinner />}
      {isError && (
        <EmptyState
          icon="alert-circle-outline"
          title="It could not be read"
          text="Go back, and try again."
        />
      )}
      {wanted?.refusal && (
        <EmptyState icon="resize" {...refusalWords(wanted.refusal, quantities)} />
      )}
      {wanted?.cells && <AreaForm wanted={wanted} onStarted={handleStarted} />}
    </ScrollPage>
  );
}
