import type { ReactElement } from 'react';

import { Tutorial } from '@/components/tutorial/Tutorial';

import type { ScreenProps } from '../navigation/routes';

export function TutorialReplayScreen({ navigation }: ScreenProps<'TutorialReplay'>): ReactElement {
  return <Tutorial onFinish={navigation.goBack} />;
}
