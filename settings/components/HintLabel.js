import Label from '../../ui/components/Label';

export default function HintLabel(props) {
  return <Label variant="secondary" tone="muted" {...props} />;
}
