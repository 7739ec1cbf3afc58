import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import { ExportGroup } from '@/components/placeFiles/ExportGroup';
import { ImportCard } from '@/components/placeFiles/ImportCard';
import { ImportPreview } from '@/components/placeFiles/ImportPreview';
import { ImportProgress } from '@/components/placeFiles/ImportProgress';
import { ImportResultCard } from '@/components/placeFiles/ImportResultCard';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useStores } from '@/hooks/useStores';

import type { ScreenProps } from '../navigation/routes';

export function ImportExportScreen({ navigation }: ScreenProps<'ImportExport'>): ReactElement {
  const { placeImport } = useStores();
  const { step, importedPins } = useStore(placeImport);
  const hasResult = importedPins.length > 0 && step.status === 'idle';

  useEffect(() => () => placeImport.cancelImport(), [placeImport]);

  if ('plan' in step) {
    return (
      <ImportPreview
        plan={step.plan}
        isSaving={step.status === 'saving'}
        errorMessage={step.errorMessage}
      />
    );
  }

  return (
    <ScrollScreen title="Import and export" onBack={navigation.goBack}>
      {hasResult && (
        <ImportResultCard
          pinCount={importedPins.length}
          onViewPins={() => navigation.popTo('Tabs', { screen: 'Pins' })}
        />
      )}
      {step.status === 'reading' ? (
        <ImportProgress percent={step.percent} onCancel={placeImport.cancelImport} />
      ) : (
        <ImportCard isPrimary={!hasResult} errorMessage={step.errorMessage} />
      )}
      <ExportGroup />
    </ScrollScreen>
  );
}
