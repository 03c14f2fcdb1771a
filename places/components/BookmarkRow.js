import { memo } from 'react';
import styled from 'styled-components/native';
import IconButton from '../../ui/components/IconButton';
import { Grow, Row } from '../../ui/components/layout';
import { color, radius, space } from '../../ui/theme';
import { placeOfBookmark } from '../place';
import PlaceRow from './PlaceRow';

function BookmarkRow({ bookmark, onOpen, onEdit }) {
  return (
    <Frame $gap={0}>
      <Grow>
        <PlaceRow place={placeOfBookmark(bookmark)} onPress={onOpen} />
      </Grow>
      <IconButton
        icon="create-outline"
        tone="muted"
        label={`Edit ${bookmark.name}`}
        onPress={() => onEdit(bookmark)}
      />
    </Frame>
  );
}

export default memo(BookmarkRow);

const Frame = styled(Row)`
  margin-bottom: ${space.gap}px;
  padding-left: ${space.gap}px;
  border-radius: ${radius.row}px;
  border: 1px solid ${color('border')};
  background-color: ${color('card')};
`;
