import { useMutation } from '@tanstack/react-query';

import { validateScreenshot } from '@/lib/feedback/draft';

import { useServices } from '../useServices';

type ScreenshotPicker = { isPicking: boolean; error: string | null; pickScreenshot: () => void };

export function useScreenshotPicker(onPicked: (fileName: string) => void): ScreenshotPicker {
  const { screenshots } = useServices();

  /** Resolves with the validation error, if there is one. */
  async function attachImage(): Promise<string | null> {
    const image = await screenshots.pickImage();
    const validationError = image && validateScreenshot(image);
    if (image && !validationError) onPicked(await screenshots.saveImage(image));
    return validationError;
  }

  const { data = null, isError, isPending, mutate } = useMutation({ mutationFn: attachImage });
  return {
    isPicking: isPending,
    error: isError ? "Couldn't add that image. Try another one." : data,
    pickScreenshot: mutate,
  };
}
