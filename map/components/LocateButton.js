import RoundButton from '../../ui/components/RoundButton';
import useLocate from '../hooks/useLocate';

export default function LocateButton({ onLocate }) {
  const { locate, hasFix, isWaiting, dialog } = useLocate(onLocate);
  return (
    <>
      <RoundButton
        icon={hasFix ? 'material:my-location' : 'material:location-searching'}
        tone={hasFix || isWaiting ? 'accent' : 'text'}
        label="Show my position"
        onPress={locate}
      />
      {dialog}
    </>
  );
}
