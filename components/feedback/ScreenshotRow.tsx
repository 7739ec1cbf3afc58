import type { ReactElement } from 'react';
import { Image, View } from 'react-native';

import { useScreenshotPicker } from '@/hooks/feedback/useScreenshotPicker';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { InlineMessage } from '../ui/InlineMessage';
import { ListRow } from '../ui/ListRow';

type Props = { fileName: string | null; onChange: (fileName: string | null) => void };

export function ScreenshotRow({ fileName, onChange }: Props): ReactElement {
  const { tw } = useTheme();
  const { screenshots } = useServices();
  const { isPicking, error, pickScreenshot } = useScreenshotPicker(onChange);

  if (fileName !== null) {
    return (
      <View style={tw`flex-row items-center gap-3 border-t border-border py-2 pl-3 pr-1`}>
        <Image
          accessibilityIgnoresInvertColors
          source={{ uri: screenshots.getUri(fileName) }}
          resizeMethod="resize"
          style={tw`h-18 w-12 rounded-control border border-border bg-surfaceInset`}
        />
        <AppText style={tw`flex-1`}>Screenshot attached</AppText>
        <IconButton icon="close" label="Remove screenshot" onPress={() => onChange(null)} />
      </View>
    );
  }
  return (
    <>
      <ListRow
        icon="image-plus"
        iconColor="pinTypeOther"
        label="Add a screenshot"
        isDisabled={isPicking}
        onPress={pickScreenshot}
      />
      {error !== null && (
        <View style={tw`px-3 pb-3`}>
          <InlineMessage tone="error" message={error} />
        </View>
      )}
    </>
  );
}
