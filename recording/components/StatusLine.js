import Icon from '../../ui/components/Icon';
import Label from '../../ui/components/Label';
import { Row } from '../../ui/components/layout';

const LOOKS = {
  recording: { icon: 'radio-button-on', tone: 'danger', label: 'Recording' },
  paused: { icon: 'pause-circle', tone: 'warning', label: 'Paused' },
  noGps: { icon: 'warning', tone: 'warning', label: 'Check GPS' },
  unstored: { icon: 'alert-circle', tone: 'danger', label: 'Phone full' },
};

export default function StatusLine({ status }) {
  const { icon, tone, label } = LOOKS[status];
  return (
    <Row $gap={6}>
      <Icon name={icon} size={20} tone={tone} />
      <Label variant="label" tone={tone} aria-live="polite">
        {label}
      </Label>
    </Row>
  );
}
