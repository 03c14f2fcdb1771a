import { useNavigation } from '@react-navigation/native';
import { exifTime } from '@tarnway/core/photos/exif';
import { MINUTE_MS } from '@tarnway/core/units';
import { useEffect } from 'react';
import { useServices } from '../../services/ServicesContext';
import { draftOf, UNREADABLE_PICTURE } from '../photoDraft';

/** The system does not say whether it was the camera or the gallery, so the photo's age must. */
const JUST_TAKEN_MS = 10 * MINUTE_MS;

/** Android may kill the app while the camera is open. This goes on with the photo at the relaunch. */
export default function useInterruptedPick() {
  const { drivers, notices } = useServices();
  const navigation = useNavigation();

  useEffect(() => {
    async function goOn() {
      const picked = await drivers.photoPicker.takeInterrupted();
      if (!picked) return;
      const ageMs = Date.now() - Date.parse(exifTime(picked.exif, Date.now()));
      const draft = await draftOf(drivers, picked, ageMs < JUST_TAKEN_MS);
      navigation.navigate('OwnPhotos');
      navigation.navigate('PhotoUpload', { draft });
    }
    goOn().catch(() => notices.warn(UNREADABLE_PICTURE));
  }, [drivers, notices, navigation]);
}
