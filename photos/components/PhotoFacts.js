import Icon from '../../ui/components/Icon';
import Label from '../../ui/components/Label';
import { Column, Row } from '../../ui/components/layout';
import { space } from '../../ui/theme';
import { CATEGORY_LOOKS, dateLine } from '../photoWords';
import AgeBanner from './AgeBanner';

export default function PhotoFacts({ photo }) {
  const { icon, label } = CATEGORY_LOOKS[photo.category];
  return (
    <>
      {photo.category === 'trailCondition' && <AgeBanner photo={photo} />}
      <Column $gap={space.hair}>
        <Row $gap={space.hair}>
          <Icon name={icon} size={16} tone="accent" />
          <Label variant="secondary" tone="accent">
            {label}
          </Label>
        </Row>
        {photo.caption !== '' && (
          <Label variant="title" selectable>
            {photo.caption}
          </Label>
        )}
        <Label variant="secondary" tone="muted">
          By {photo.authorName} · {dateLine(photo)}
        </Label>
      </Column>
    </>
  );
}
