import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import styled from 'styled-components/native';
import { useServices } from '../../services/ServicesContext';
import Button from '../../ui/components/Button';
import ConfirmDialog from '../../ui/components/ConfirmDialog';
import { space } from '../../ui/theme';
import { measureAgain } from '../hooks/useStorageUsed';

/** Empties a cache. It asks first, since the user may be far from a signal. */
export default function ClearButton({ label, onClear }) {
  const { queries, notices } = useServices();
  const [isAsking, setIsAsking] = useState(false);
  const name = label.toLowerCase();
  const clearing = useMutation({
    mutationFn: () => onClear(),
    onError: () => notices.warn(`The ${name} could not be cleared. Try again.`),
    onSettled() {
      setIsAsking(false);
      measureAgain(queries);
    },
  });
  return (
    <>
      <Narrow
        kind="plain"
        label="Clear"
        aria-label={`Clear the ${name}`}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          title={`Clear the ${name}?`}
          text="What it holds won’t show offline until you have viewed it again with a signal."
          action="Clear"
          isBusy={clearing.isPending}
          onConfirm={() => clearing.mutate()}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

const Narrow = styled(Button)`
  padding-horizontal: ${space.gap}px;
`;
