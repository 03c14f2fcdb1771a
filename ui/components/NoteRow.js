import Icon from './Icon';
import Label from './Label';
import { Grow, Row } from './layout';
import { space } from '../theme';

/** One thing to know about a place. Children are its buttons. */
export default function NoteRow({ icon, title, text, tone, children }) {
  return (
    <Row $gap={space.edge}>
      <Icon name={icon} size={20} tone={tone ?? 'muted'} />
      <Grow accessible>
        <Label variant="label" tone={tone} selectable>
          {title}
        </Label>
        {text && (
          <Label variant="secondary" tone="muted">
            {text}
          </Label>
        )}
      </Grow>
      {children}
    </Row>
  );
}
