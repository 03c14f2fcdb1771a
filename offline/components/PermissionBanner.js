import usePreciseLocation from '../../map/hooks/usePreciseLocation';
import Banner from '../../ui/components/Banner';
import Button from '../../ui/components/Button';

const WORDS = {
  denied: { title: 'Location is off', text: 'Allow it to see where you are.' },
  approximate: { title: 'Precise location is off', text: 'This position can be kilometres out.' },
};

export default function PermissionBanner({ permission }) {
  const location = usePreciseLocation('To say where you are');
  if (!WORDS[permission]) return null;
  return (
    <>
      <Banner tone="danger" icon="material:location-off" {...WORDS[permission]}>
        <Button kind="plain" label="Turn on" onPress={location.require} />
      </Banner>
      {location.dialog}
    </>
  );
}
