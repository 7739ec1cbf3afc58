import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useStores } from '@/hooks/useStores';
import { formatCount } from '@/lib/text';

import { ButtonRow } from '../ui/ButtonRow';
import { TitledCard } from './TitledCard';

type Props = { pinCount: number; onViewPins: () => void };

export function ImportResultCard({ pinCount, onViewPins }: Props): ReactElement {
  const { dialog, placeImport, toasts } = useStores();
  const title = `Imported ${formatCount(pinCount, 'place')}`;
  const { mutate: undoImport, isPending } = useMutation({
    mutationFn: placeImport.undoImport,
    onSuccess: () => toasts.showToast({ message: 'Import undone', tone: 'success' }),
    onError: toasts.showWriteError,
  });
  useAnnouncement(title);

  async function requestUndo(): Promise<void> {
    const editedCount = placeImport.countEditedPins();
    const canUndo =
      editedCount === 0 ||
      (await dialog.requestConfirmation({
        title: 'Undo the import?',
        message: `This also deletes ${formatCount(editedCount, 'imported pin')} that you have edited.`,
        confirmLabel: 'Delete imported pins',
        isDestructive: true,
      }));
    if (canUndo) undoImport();
  }

  return (
    <TitledCard
      icon="check-bold"
      title={title}
      message="You can undo this here until you import again or close Pinward."
    >
      <ButtonRow
        buttons={[
          { variant: 'secondary', label: 'Undo import', isBusy: isPending, onPress: requestUndo },
          { label: 'View pins', onPress: onViewPins },
        ]}
      />
    </TitledCard>
  );
}
