import Label from '../../ui/components/Label';

/** The error of a field that is not a TextField, if it has one. */
export default function FaultLabel({ text }) {
  if (!text) return null;
  return (
    <Label variant="secondary" tone="danger" role="alert">
      {text}
    </Label>
  );
}
