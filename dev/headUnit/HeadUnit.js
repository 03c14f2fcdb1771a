import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import ButtonStrip from './ButtonStrip';
import HeadUnitMap from './HeadUnitMap';
import SearchTemplate from './SearchTemplate';
import TripCards from './TripCards';
import './headUnit.css';

const SCREEN = { width: 740, height: 420 };
const BARE = { top: 68, right: 68, bottom: 0, left: 0 };
const BESIDE_CARDS = { ...BARE, left: 290 };

/** Stands in for Android Auto and CarPlay. It knows only what modules/car-display would be told. */
export default function HeadUnit({ car }) {
  const parts = useStore(car.store, (state) => state.parts);
  const { setControls: controls, setNotice: notice, setTrip: trip, setSearch: search } = parts;
  const padding = notice || trip ? BESIDE_CARDS : BARE;
  const press = (id) => car.emit('onButton', { id });

  useEffect(() => void MaterialIcons.loadFont(), []);
  useEffect(() => {
    const { top, right, bottom, left } = padding;
    car.resize({ width: SCREEN.width - left - right, height: SCREEN.height - top - bottom });
  }, [car, padding]);

  return (
    <div className="head-unit" role="region" aria-label="Head unit" style={SCREEN}>
      {parts.setCamera && <HeadUnitMap parts={parts} padding={padding} emit={car.emit} />}
      <small>{parts.setCaption}</small>
      {controls && (
        <>
          <ButtonStrip className="bar" buttons={controls.barButtons} onPress={press} />
          <ButtonStrip className="edge" buttons={controls.mapButtons} onPress={press} />
        </>
      )}
      {notice && (
        <div className="card top" role="status">
          <i aria-hidden>{notice.glyph}</i>
          <b>{notice.title}</b>
          <span>{notice.text}</span>
          <ButtonStrip className="answers" buttons={notice.buttons} onPress={press} />
        </div>
      )}
      {trip && !notice && <TripCards trip={trip} />}
      {search && <SearchTemplate search={search} emit={car.emit} />}
    </div>
  );
}
