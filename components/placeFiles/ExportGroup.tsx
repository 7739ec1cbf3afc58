import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { usePins } from '@/hooks/pins/usePins';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import { buildExportFile } from '@/lib/placeFiles/buildExportFile';
import { formatCount } from '@/lib/text';
import type { ExportFormat } from '@/types/placeFile';

import type { IconName } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

const EXPORT_OPTIONS: { format: ExportFormat; icon: IconName; description: string }[] = [
  {
    format: 'GeoJSON',
    icon: 'archive-arrow-up-outline',
    description: 'A full backup that Pinward can restore',
  },
  { format: 'GPX', icon: 'map-outline', description: 'For other map apps and GPS devices' },
];

export function ExportGroup(): ReactElement {
  const { colors } = useTheme();
  const { files } = useServices();
  const { toasts } = useStores();
  const pins = usePins();
  const countText = formatCount(pins.length, 'pin');

  const {
    mutate: exportPins,
    isPending,
    variables: requestedFormat,
  } = useMutation({
    mutationFn: async (format: ExportFormat) =>
      files.saveFile(await buildExportFile(pins, format, Date.now())),
    onSuccess(isSaved) {
      if (isSaved) toasts.showToast({ message: `Exported ${countText}`, tone: 'success' });
    },
    onError: () =>
      toasts.showToast({
        message: "Couldn't save the file there. Try another folder.",
        tone: 'error',
      }),
  });

  return (
    <ListGroup
      title={pins.length > 0 ? `Export · ${countText}` : 'Export'}
      footnote={
        pins.length > 0
          ? 'You choose the folder. Both files include your notes.'
          : 'Save or import a pin first, then export it here.'
      }
    >
      {EXPORT_OPTIONS.map(({ format, icon, description }) => (
        <ListRow
          key={format}
          icon={icon}
          label={`Export as ${format}`}
          description={description}
          isDisabled={pins.length === 0 || isPending}
          accessory={
            isPending && format === requestedFormat ? (
              <ActivityIndicator color={colors.text} />
            ) : undefined
          }
          onPress={() => exportPins(format)}
        />
      ))}
    </ListGroup>
  );
}
