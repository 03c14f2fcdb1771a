import { POI_CATEGORIES } from '@tarnway/core/places/kinds';
import styled from 'styled-components/native';
import Banner from '../../ui/components/Banner';
import Chip from '../../ui/components/Chip';
import { CATEGORY_ICONS } from '../../ui/placeLooks';
import { floating, space } from '../../ui/theme';

const HINTS = {
  tooFar: 'Zoom in to see these places.',
  offline: 'None are saved on the phone for this area.',
  none: 'None are mapped in view. Move the map or zoom out.',
};

/** Narrows the points of interest to one category. `filter` comes from usePoiFilter. */
export default function PoiChips({ filter: { category, toggle, whyNone } }) {
  return (
    <>
      <Strip role="group" aria-label="Show only">
        {Object.entries(POI_CATEGORIES).map(([name, { label }]) => (
          <Chip
            key={name}
            role="checkbox"
            label={label}
            icon={CATEGORY_ICONS[name]}
            isChosen={name === category}
            style={floating}
            onPress={() => toggle(name)}
          />
        ))}
      </Strip>
      {category && whyNone && (
        <Banner tone="accent" icon="information-circle-outline" text={HINTS[whyNone]} />
      )}
    </>
  );
}

/** Room for the chips' shadows, which a scrolling view would cut off. */
const SHADOW_ROOM = 6;

const Strip = styled.ScrollView.attrs({
  horizontal: true,
  showsHorizontalScrollIndicator: false,
  contentContainerStyle: { gap: 6, paddingHorizontal: space.edge, paddingBottom: SHADOW_ROOM },
})`
  margin: 0 -${space.edge}px -${SHADOW_ROOM}px;
`;
