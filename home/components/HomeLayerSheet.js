import LayerSheet from '../../map/picker/LayerSheet';
import { CLEAR_OF_CHROME } from '../clearance';

export default function HomeLayerSheet({ home: { mapRef }, onClose }) {
  return (
    <LayerSheet onShow={(bbox) => mapRef.current.fit(bbox, CLEAR_OF_CHROME)} onClose={onClose} />
  );
}
