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
  return (
    <Toast {...notice} icon={TONES[notice.tone].icon} $top={top + space.edge} style={floating}>
      <IconButton icon="close" tone="muted" label="Dismiss" onPress={notices.dismiss} />
    </Toast>
  );
}

const Toast = styled(Banner)`
  position: absolute;
  top: ${({ $top }) => $top}px;
  left: ${space.edge}px;
  right: ${space.edge}px;
  min-height: ${size.mapButton}px;
`;
