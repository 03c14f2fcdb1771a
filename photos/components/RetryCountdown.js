import Label from '../../ui/components/Label';
import useEverySecond from '../../ui/hooks/useEverySecond';
import { durationText } from '../../ui/quantities';
import { MAX_RETRIES } from '../createPhotoQueue';

export default function RetryCountdown({ photo: { trouble, attempts }, dueAtMs }) {
  useEverySecond();
  const wait = durationText(Math.max(dueAtMs - Date.now(), 0) / 1000);
  return (
    <Label variant="secondary" tone="muted">
      {trouble
        ? `${trouble} Retry ${attempts} of ${MAX_RETRIES} in ${wait}.`
        : `Is the phone full? Next try in ${wait}.`}
    </Label>
  );
}
