import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useImperativeHandle, useMemo, useRef, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled, { useTheme } from 'styled-components/native';
import useBackPress from '../hooks/useBackPress';
import useSheetTop from '../hooks/useSheetTop';
import { color, floating, radius, readable, space } from '../theme';
import IconButton from './IconButton';
import Label from './Label';
import { Column, Grow, Row } from './layout';

/** What stays uncovered at the top of the screen by the highest sheet, unless it sets `leftInView`. */
const MAP_LEFT_IN_VIEW = 92;

/**
 * A white sheet over the map. Its name and main `action` stay in the header while the rest scrolls.
 * Render it only while it is open. It fits its content or, with `peekHeight`, opens that high and
 * can be pulled up, until its ref's `collapse()`. With `onClose` it can be closed by its button,
 * a pull down, or Back.
 */
export default function Sheet(props) {
  const { ref, title, subtitle, action, peekHeight, onClose, children } = props;
  const sheet = useRef(null);
  const ownScrollRef = useRef(null);
  const scrollRef = props.scrollRef ?? ownScrollRef;
  const theme = useTheme();
  const { top } = useSafeAreaInsets();
  const [isExpanded, setIsExpanded] = useState(false);
  const snapPoints = useMemo(() => peekHeight && [peekHeight, '100%'], [peekHeight]);
  const handleToggle = () => sheet.current.snapToIndex(isExpanded ? 0 : 1);
  useImperativeHandle(ref, () => ({ collapse: () => sheet.current.collapse() }), []);
  useBackPress(isExpanded ? handleToggle : onClose);

  // A lowered sheet can't be scrolled, so it must show the start of its content.
  function handleAnimate(fromIndex, toIndex) {
    if (fromIndex === 1 && toIndex === 0) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <BottomSheet
      ref={sheet}
      animatedPosition={useSheetTop()}
      snapPoints={snapPoints}
      enableDynamicSizing={!peekHeight}
      enablePanDownToClose={Boolean(onClose)}
      topInset={top + (props.leftInView ?? MAP_LEFT_IN_VIEW)}
      backgroundComponent={null}
      handleComponent={Handle}
      style={[ROUNDED, floating, { backgroundColor: theme.page }]}
      // By default the sheet is one slider to screen readers, which hides all that is in it.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      onAnimate={handleAnimate}
      onChange={(index) => setIsExpanded(index === 1)}
      onClose={onClose}
    >
      <BottomSheetScrollView
        ref={scrollRef}
        contentContainerStyle={readable}
        stickyHeaderIndices={[0]}
        keyboardShouldPersistTaps="handled"
      >
        <Header $endsInIcon={Boolean(peekHeight || onClose)}>
          <Row $gap={space.hair}>
            <Grow>
              <Label variant="sheet" role="heading" numberOfLines={2}>
                {title}
              </Label>
              {subtitle && (
                <Label variant="secondary" tone="muted">
                  {subtitle}
                </Label>
              )}
            </Grow>
            {action}
            {peekHeight && <IconButton {...(isExpanded ? LESS : MORE)} onPress={handleToggle} />}
            {onClose && <IconButton icon="close" tone="muted" label="Close" onPress={onClose} />}
          </Row>
        </Header>
        <Body $gap={space.gutter}>{children}</Body>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

function Handle() {
  return <Grip />;
}

const MORE = { icon: 'chevron-up', tone: 'muted', label: 'Show more' };
const LESS = { icon: 'chevron-down', tone: 'muted', label: 'Show less' };
const ROUNDED = { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card };

const Grip = styled.View`
  align-self: center;
  width: 40px;
  height: 4px;
  margin: ${space.gap}px 0 ${space.hair}px;
  border-radius: 2px;
  background-color: ${color('border')};
`;

const Header = styled.View`
  padding: 0 ${space.gutter}px ${space.gap}px;
  padding-right: ${({ $endsInIcon }) => ($endsInIcon ? space.hair : space.gutter)}px;
  background-color: ${color('page')};
`;

const Body = styled(Column)`
  padding: 0 ${space.gutter}px ${space.gutter}px;
`;
