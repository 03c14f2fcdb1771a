import styled from 'styled-components/native';
import Icon from '../../ui/components/Icon';
import Label from '../../ui/components/Label';
import { Card, Column } from '../../ui/components/layout';
import Touchable from '../../ui/components/Touchable';
import { dayText } from '../../ui/quantities';
import { radius, space } from '../../ui/theme';
import useImageUri from '../hooks/useImageUri';
import { CATEGORY_LOOKS, dateLine, titleOf } from '../photoWords';
import Picture from './Picture';
import RetryButton from './RetryButton';
import StatusBlock from './StatusBlock';

/** One of the user's own photos with its status, or a ListedPhoto with its author. */
export default function PhotoCard({ photo, onPress }) {
  return (
    <Frame $gap={space.edge}>
      <Opener onPress={() => onPress(photo)}>
        <Thumbnail uri={useImageUri(photo, 'thumbnail')} />
        <Words $gap={space.hair}>
          <Label variant="label" numberOfLines={2}>
            {titleOf(photo)}
          </Label>
          <Label variant="secondary" tone="muted">
            {photo.caption !== '' && `${CATEGORY_LOOKS[photo.category].label} · `}
            {photo.takenAt ? dayText(photo.takenAt) : dateLine(photo)}
          </Label>
          {photo.status ? (
            <StatusBlock photo={photo} />
          ) : (
            <Label variant="secondary" tone="muted" numberOfLines={1}>
              By {photo.authorName}
            </Label>
          )}
        </Words>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </Opener>
      <RetryButton photo={photo} />
    </Frame>
  );
}

const Frame = styled(Card)`
  padding: ${space.edge}px;
`;

const Opener = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${space.edge}px;
`;

const Thumbnail = styled(Picture)`
  width: 76px;
  height: 76px;
  border-radius: ${radius.row}px;
`;

const Words = styled(Column)`
  flex: 1;
`;
