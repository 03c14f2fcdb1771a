import { memo } from 'react';
import styled from 'styled-components/native';
import Label from '../../ui/components/Label';
import { ink } from '../../ui/theme';
import { CAPTION_HEIGHT, CAPTION_WIDTHS } from './skyMarks';

function Captions({ captions }) {
  return captions.map(({ kind, body, text, x, y }, index) => {
    const width = CAPTION_WIDTHS[kind];
    const isPill = kind === 'event';
    return (
      <Box
        key={index}
        $fill={isPill ? ink.sky[body] : 'transparent'}
        style={{ width, left: x - width / 2, top: y - CAPTION_HEIGHT / 2 }}
      >
        <Label
          variant={kind === 'level' ? 'caption' : 'badge'}
          tone={isPill ? 'page' : 'text'}
          maxFontSizeMultiplier={1}
          style={kind === 'hour' && { color: ink.sky[body] }}
        >
          {text}
        </Label>
      </Box>
    );
  });
}

export default memo(Captions);

const Box = styled.View`
  position: absolute;
  height: ${CAPTION_HEIGHT}px;
  align-items: center;
  justify-content: center;
  border-radius: ${CAPTION_HEIGHT / 2}px;
  background-color: ${({ $fill }) => $fill};
`;
