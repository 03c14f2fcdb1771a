import { useEffect } from 'react';
import styled from 'styled-components/native';
import Banner from '../ui/components/Banner';
import Button from '../ui/components/Button';
import KeyboardRoom from '../ui/components/KeyboardRoom';
import { ScrollPage } from '../ui/components/layout';
import OfflineBanner from '../ui/components/OfflineBanner';
import { radius } from '../ui/theme';
import DiscardGuard from './components/DiscardGuard';
import FaultLabel from './components/FaultLabel';
import PhotoFields from './components/PhotoFields';
import Picture from './components/Picture';
import PositionSection from './components/PositionSection';
import usePhotoForm from './hooks/usePhotoForm';

const PREVIEW_HEIGHT = 180;

function faultOf({ status, errors }) {
  if (status === 'error') return 'The photo could not be saved. Free some space, and try again.';
  return Object.values(errors).some(Boolean) && 'Check what is marked above.';
}

/** Its params are a PhotoDraft as `draft` and, once the user has set one, a `place`. */
export default function PhotoUploadScreen({ navigation, route }) {
  const { draft, place = draft.place } = route.params;
  const { uri, width, height } = draft.image;
  const form = usePhotoForm(draft, place);
  const isQueued = form.status === 'success';
  const hasWork = draft.isJustTaken || Boolean(form.values.caption || form.values.displayName);

  useEffect(() => {
    if (isQueued) navigation.goBack();
  }, [isQueued, navigation]);

  return (
    <KeyboardRoom isUnderHeader>
      <ScrollPage>
        <Preview
          uri={uri}
          label="Your photo"
          style={{ width: (PREVIEW_HEIGHT * width) / height }}
        />
        <PositionSection
          draft={draft}
          place={place}
          error={form.errors.place}
          onLocate={(here) => navigation.setParams({ place: here })}
          onPin={() => navigation.navigate('PhotoPlace', { place })}
        />
        <PhotoFields form={form} />
        <Banner
          tone="accent"
          icon="earth"
          text={`The photo, its position, date and caption, and ${form.savedName ? `the name “${form.savedName}”` : 'your display name'} become public.`}
        />
        <OfflineBanner text="The photo waits on your phone, and uploads later." />
        <FaultLabel text={faultOf(form)} />
        <Button
          icon="cloud-upload-outline"
          label="Upload"
          isBusy={form.status === 'pending'}
          onPress={form.submit}
        />
        <DiscardGuard isOn={hasWork && !isQueued} />
      </ScrollPage>
    </KeyboardRoom>
  );
}

const Preview = styled(Picture)`
  align-self: center;
  max-width: 100%;
  height: ${PREVIEW_HEIGHT}px;
  border-radius: ${radius.card}px;
`;
