import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { useServices } from '../../services/ServicesContext';
import { floating, size, space } from '../theme';
import Banner from './Banner';
import IconButton from './IconButton';

const TONES = {
  success: { icon: 'checkmark-circle', shownMs: 3000 },
  danger: { icon: 'alert-circle', shownMs: 8000 },
};

/** The room that Back takes, which no notice may cover. */
const CORNER = space.edge + size.mapButton + space.gap;

export default function NoticeToast() {
  const { notices } = useServices();
  const notice = useStore(notices.store, (state) => state.notice);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!notice) return undefined;
    AccessibilityInfo.announceForAccessibility(notice.text);
    const timer = setTimeout(notices.dismiss, TONES[notice.tone].shownMs);
    return () => clearTimeout(timer);
  }, [notice, notices]);

  if (!notice) return null;
  const banner = { ...notice, icon: TONES[notice.tone].icon, style: floating };
  return notice.tone === 'success' ? (
    <BetweenCornerButtons $top={top}>
      <Banner {...banner} />
    </BetweenCornerButtons>
  ) : (
    <BelowCornerButtons $top={top}>
      <Banner {...banner}>
        <IconButton icon="close" tone="muted" label="Dismiss" onPress={notices.dismiss} />
      </Banner>
    </BelowCornerButtons>
  );
}

const BetweenCornerButtons = styled.View`
  position: absolute;
  top: ${({ $top }) => $top + space.edge}px;
  left: ${CORNER}px;
  right: ${CORNER}px;
  pointer-events: none;
`;

const BelowCornerButtons = styled.View`
  position: absolute;
  top: ${({ $top }) => $top + CORNER}px;
  left: ${space.edge}px;
  right: ${space.edge}px;
`;
