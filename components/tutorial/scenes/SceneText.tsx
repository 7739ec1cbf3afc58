import type { ComponentProps, ReactElement } from 'react';

import { AppText } from '../../ui/AppText';

/** Text inside an illustration scales with the illustration, not with the system's text size. */
export function SceneText(props: ComponentProps<typeof AppText>): ReactElement {
  return <AppText allowFontScaling={false} {...props} />;
}
