import { useMutation } from '@tanstack/react-query';
import { REPORT_REASONS } from '@tarnway/core/photos/photoRules';
import { useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import Banner from '../../ui/components/Banner';
import Button from '../../ui/components/Button';
import ChoiceChips from '../../ui/components/ChoiceChips';
import ConfirmDialog from '../../ui/components/ConfirmDialog';
import { REASON_LABELS } from '../photoWords';
import FaultLabel from './FaultLabel';

const REASONS = REPORT_REASONS.map((value) => ({ value, label: REASON_LABELS[value] }));

export default function ReportButton({ photo }) {
  const { api } = useServices();
  const [isAsking, setIsAsking] = useState(false);
  const [reason, setReason] = useState(null);
  const reporting = useMutation({
    async mutationFn() {
      if (!reason) throw new Error('Choose a reason.');
      await api.post(`/photos/${photo.remoteId}/reports`, { reason });
    },
  });

  function handleChoose(chosen) {
    setReason(chosen);
    reporting.reset();
  }

  if (reporting.isSuccess) {
    return <Banner tone="success" icon="checkmark-circle" text="Reported. Thank you." />;
  }
  return (
    <>
      <Button kind="plain" label="Report this photo" onPress={() => setIsAsking(true)} />
      {isAsking && (
        <ConfirmDialog
          title="What is wrong with it?"
          text="Whoever runs this map’s server gets the report, without your name."
          kind="primary"
          action="Send report"
          isBusy={reporting.isPending}
          onConfirm={() => reporting.mutate()}
          onClose={() => setIsAsking(false)}
        >
          <ChoiceChips label="Reason" choices={REASONS} value={reason} onChange={handleChoose} />
          <FaultLabel text={reporting.error?.message} />
        </ConfirmDialog>
      )}
    </>
  );
}
