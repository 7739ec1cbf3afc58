import type { ReactElement } from 'react';

import { Tutorial } from '@/components/tutorial/Tutorial';
import { useStores } from '@/hooks/useStores';

/** The navigator moves on to the permission screen when `tutorialSeen` is set. */
export function TutorialScreen(): ReactElement {
  const { profile, toasts } = useStores();

  function finishTutorial(): void {
    profile.setFields({ tutorialSeen: true }).catch(toasts.showWriteError);
  }

  return <Tutorial onFinish={finishTutorial} />;
}
