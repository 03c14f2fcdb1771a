import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { useServices } from '../../services/ServicesContext';
import useIsGuiding from '../../services/useIsGuiding';
import { floating, size, space } from '../theme';
import Banner from './Banner';
import IconButton from './IconButton';

const TONES = {
  success: { icon: 'checkmark-circle', shownMs: 3000 },
  danger: { icon: 'alert-circle', shownMs: 8000 },
};

const BACK_BUTTON_ROOM = space.edge + size.mapButton + space.gap;

/** No notice covers Back, or the turn card. */
function positionStyleOf(tone, isGuiding, { top, bottom, left }) {
  if (isGuiding) return { bottom: bottom + size.tabBar + space.gap, left: left + space.edge };
  return tone === 'success'
    ? { top: top + space.edge, left: left + BACK_BUTTON_ROOM }
    : { top: top + BACK_BUTTON_ROOM, left: left + space.edge };
}

export default function NoticeToast() {
  const { notices } = useServices();
  const notice = useStore(notices.store, (state) => state.notice);
  const insets = useSafeAreaInsets();
  const isGuiding = useIsGuiding();

  useEffect(() => {
    if (!notice) return undefined;
    AccessibilityInfo.announceForAccessibility(notice.text);
    const timer = setTimeout(notices.dismiss, TONES[notice.tone].shownMs);
    return () => clearTimeout(timer);
  }, [notice, notices]);

  if (!notice) return null;
  const isFault = notice.tone === 'danger';
  return (
    <Frame $isTouchable={isFault} style={positionStyleOf(notice.tone, isGuiding, insets)}>
      <Banner {...notice} icon={TONES[notice.tone].icon} style={[floating, AS_HIGH_AS_BUTTONS]}>
        {isFault && (
          <IconButton icon="close" tone="muted" label="Dismiss" onPress={notices.dismiss} />
        )}
      </Banner>
    </Frame>
  );
}

const AS_HIGH_AS_BUTTONS = { minHeight: size.mapButton };

const Frame = styled.View`
  position: absolute;
  right: ${space.edge}px;
  pointer-events: ${({ $isTouchable }) => ($isTouchable ? 'auto' : 'none')};
`;
