import Label from './Label';
import { Column } from './layout';

export default function Section({ title, children }) {
  return (
    <Column>
      <Label variant="title" role="heading">
        {title}
      </Label>
      {children}
    </Column>
  );
}
