import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { isOffline } from '../../services/connection';
import { useServices } from '../../services/ServicesContext';
import Icon from '../../ui/components/Icon';
import { color } from '../../ui/theme';

/**
 * An image in a frame that `style` sizes. An icon stands in while it loads, and `fallback` joins it
 * if it can't. A failed one is tried again when the connection returns.
 */
export default function Picture({ uri, label, fit = 'cover', fallback, onLoad, style }) {
  const attempt = `${uri} ${useStore(useServices().connection, isOffline)}`;
  const [failedAttempt, setFailedAttempt] = useState(null);
  const hasFailed = failedAttempt === attempt;
  if (failedAttempt && !hasFailed) setFailedAttempt(null);
  return (
    <Frame style={style}>
      <Icon name="image-outline" tone="muted" />
      {hasFailed && fallback}
      {uri && !hasFailed && (
        <Image
          source={{ uri }}
          aria-label={label}
          accessible={Boolean(label)}
          resizeMode={fit}
          fadeDuration={0}
          style={StyleSheet.absoluteFill}
          onLoad={onLoad}
          onError={() => setFailedAttempt(attempt)}
        />
      )}
    </Frame>
  );
}

const Frame = styled.View`
  align-items: center;
  justify-content: center;
  overflow: hidden;
  background-color: ${color('border')};
`;
