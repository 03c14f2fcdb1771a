import { StyleSheet, View } from 'react-native';
import { space } from '../../ui/theme';
import useChromeLayout from '../hooks/useChromeLayout';
import CarTopBar from './CarTopBar';
import DriveCards from './DriveCards';
import MapControls from './MapControls';
import NoticeCard from './NoticeCard';
import TripBar from './TripBar';

/** All that floats over the car's map. `view` is that of `useViewpoint`. */
export default function CarChrome({ state, view, onSearch, onLeave }) {
  const { stage, showsRoads, drive, direction, notice, trafficNote } = state;
  const { isWide, panelWidth, margins, onFootLayout } = useChromeLayout(stage, view.setFrame);

  const head = stage === 'driving' && <DriveCards drive={drive} direction={direction} />;
  const foot = stage !== 'cruising' && (
    <View style={[styles.foot, !isWide && styles.lowFoot]} onLayout={onFootLayout}>
      {notice ? <NoticeCard notice={notice} /> : <TripBar drive={drive} />}
    </View>
  );

  return (
    <View style={[styles.chrome, margins]}>
      {isWide && foot && (
        <View style={[styles.column, { width: panelWidth }]}>
          {head}
          {foot}
        </View>
      )}
      <View style={[styles.column, styles.main]}>
        <CarTopBar showsRoads={showsRoads} onSearch={onSearch} onLeave={onLeave} />
        {!isWide && head}
        <MapControls view={view} trafficNote={trafficNote} />
        {!isWide && foot}
      </View>
    </View>
  );
}

// In a browser, `box-none` works only from a style sheet.
const styles = StyleSheet.create({
  chrome: {
    position: 'absolute',
    flexDirection: 'row',
    gap: space.edge,
    pointerEvents: 'box-none',
  },
  column: { gap: space.gap, pointerEvents: 'box-none' },
  main: { flex: 1 },
  foot: { marginTop: 'auto', maxHeight: '100%' },
  lowFoot: { maxHeight: '45%' },
});
