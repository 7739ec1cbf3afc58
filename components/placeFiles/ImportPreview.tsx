import type { ReactElement } from 'react';

import { usePins } from '@/hooks/pins/usePins';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';
import {
  describePinOverflow,
  groupImportableEntries,
  groupRejectedEntries,
} from '@/lib/placeFiles/importSummary';
import { formatCount, formatInteger } from '@/lib/text';
import type { ImportPlan } from '@/types/placeFile';

import { Button } from '../ui/Button';
import { InlineMessage } from '../ui/InlineMessage';
import { ListGroup } from '../ui/ListGroup';
import { ScrollScreen } from '../ui/ScrollScreen';
import { EntryGroupRow } from './EntryGroupRow';
import { TitledCard } from './TitledCard';

type Props = { plan: ImportPlan; isSaving: boolean; errorMessage?: string };

function PreviewActions({ plan, isSaving, errorMessage }: Props): ReactElement {
  const { haptics } = useServices();
  const { placeImport } = useStores();
  const storedPinCount = usePins().length;
  // While saving, the stored count may already include the new pins.
  const overflowMessage = isSaving ? null : describePinOverflow(plan, storedPinCount);
  const message = overflowMessage ?? errorMessage;

  async function confirmImport(): Promise<void> {
    if (await placeImport.confirmImport()) haptics.playHaptic('success');
  }

  if (plan.newPins.length === 0)
    return <Button label="Choose another file" onPress={placeImport.chooseFile} />;
  return (
    <>
      {message ? <InlineMessage tone="error" message={message} /> : null}
      <Button
        label={`Import ${formatCount(plan.newPins.length, 'place')}`}
        isBusy={isSaving}
        isDisabled={overflowMessage !== null}
        onPress={confirmImport}
      />
    </>
  );
}

export function ImportPreview(props: Props): ReactElement {
  const { plan } = props;
  const { format, newPins, duplicateNames, rejectedEntries } = plan;
  const { placeImport } = useStores();
  const entryCount = newPins.length + duplicateNames.length + rejectedEntries.length;
  const title = newPins.length > 0 ? formatCount(newPins.length, 'new place') : 'No new places';
  useAnnouncement(title);
  return (
    <ScrollScreen
      title="Import preview"
      onBack={placeImport.cancelImport}
      footer={<PreviewActions {...props} />}
    >
      <TitledCard
        icon="map-marker-multiple"
        title={title}
        message={`This ${format} file has ${formatCount(entryCount, 'item')}.`}
      />
      <ListGroup title="Places">
        {groupImportableEntries(plan).map((group) => (
          <EntryGroupRow key={group.title} group={group} />
        ))}
      </ListGroup>
      {rejectedEntries.length > 0 && (
        <ListGroup title={`Can't be imported · ${formatInteger(rejectedEntries.length)}`}>
          {groupRejectedEntries(plan).map((group) => (
            <EntryGroupRow key={group.title} group={group} />
          ))}
        </ListGroup>
      )}
    </ScrollScreen>
  );
}
