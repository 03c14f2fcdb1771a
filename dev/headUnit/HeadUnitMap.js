import { useEffect, useRef, useState } from 'react';
import { STACKING } from '../../map/stacking';
import { map } from '../drivers/map';

const { Surface, Tiles, Line, Pin } = map;
const WHEEL_PER_DOUBLING = 400;

const cameraOf = ({ lat, lon, zoom }) => ({ center: { lat, lon }, zoom });

/** Like a car's own, this map moves only when it is told to: gestures go to the app as events. */
export default function HeadUnitMap({ parts, padding, emit }) {
  const { setCamera: camera, setTiles: tiles, setVehicle: vehicle } = parts;
  const drawings = [parts.setRoute, parts.setIncidents].filter(Boolean);
  const signs = [vehicle, ...drawings.flatMap((drawing) => drawing.signs)].filter(Boolean);
  const surface = useRef(null);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady) surface.current.moveCamera(cameraOf(camera), camera.glideMs);
  }, [isReady, camera, padding]);

  function handlePointerMove({ buttons, movementX, movementY }) {
    if (buttons === 1) emit('onPan', { dx: -movementX, dy: -movementY });
  }

  return (
    <div
      data-testid="car-map"
      onPointerMove={handlePointerMove}
      onWheel={({ deltaY }) => emit('onPinch', { factor: 2 ** (-deltaY / WHEEL_PER_DOUBLING) })}
    >
      <Surface
        ref={surface}
        isSatellite
        isInteractive={false}
        initialCamera={cameraOf(camera)}
        padding={padding}
        onReady={() => setIsReady(true)}
        onSettle={() => {}}
      >
        {tiles && <Tiles urlTemplate={tiles.urlTemplate} zIndex={STACKING.roadTiles} />}
        {drawings
          .flatMap((drawing) => drawing.lines)
          .map((line, index) => (
            <Line key={index} {...line} />
          ))}
        {signs.map((sign, index) => (
          <Pin key={index} place={sign} label="Sign" zIndex={sign === vehicle ? 2 : 1}>
            <i
              className={sign.headingDeg === null ? 'sign' : 'sign round'}
              style={{ background: sign.color, rotate: `${sign.headingDeg ?? 0}deg` }}
            >
              {sign.glyph}
            </i>
          </Pin>
        ))}
      </Surface>
    </div>
  );
}
