import styled, { ThemeProvider } from 'styled-components/native';
import RoundButton from '../../ui/components/RoundButton';
import { color, mapTheme, radius, size, space } from '../../ui/theme';
import OutdoorMap from './OutdoorMap';

/** A still map of `bbox` for a dark page. Its children are layers. */
export default function MapPreviewCard({ bbox, onExpand, children }) {
  return (
    <Frame>
      <OutdoorMap
        key={String(bbox)}
        initialBbox={bbox}
        isInteractive={false}
        onPress={() => onExpand?.()}
      >
        {children}
      </OutdoorMap>
      {onExpand && (
        <ThemeProvider theme={mapTheme}>
          <Corner>
            <RoundButton icon="expand" label="Expand the map" onPress={() => onExpand()} />
          </Corner>
        </ThemeProvider>
      )}
    </Frame>
  );
}

const Frame = styled.View`
  height: ${size.mapPreview}px;
  overflow: hidden;
  border-radius: ${radius.chip}px;
  background-color: ${color('card')};
`;

const Corner = styled.View`
  position: absolute;
  top: ${space.gap}px;
  right: ${space.gap}px;
`;
