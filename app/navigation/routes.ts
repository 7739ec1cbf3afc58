import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Destination } from '@/types/destination';
import type { PinDraft } from '@/types/pin';
import type { QuickNavSlot } from '@/types/quickNav';
import type { CodeKind } from '@/types/sync';
import type { TravelMode } from '@/types/travel';

export type TabParams = {
  /** `draft` opens Save Pin. */
  Map: { draft?: PinDraft } | undefined;
  Pins: undefined;
  Settings: undefined;
};

export type StackParams = {
  Tutorial: undefined;
  Permission: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  PinDetail: { pinId: string };
  EditPin: { pinId: string };
  Directions: { destination: Destination; mode: TravelMode };
  Compass: { destination: Destination };
  QuickNavSlot: { slot: QuickNavSlot };
  Devices: undefined;
  AddDevice: undefined;
  JoinDevice: { code?: string; kind?: CodeKind } | undefined;
  RecoveryCode: undefined;
  Watch: undefined;
  ImportExport: undefined;
  TutorialReplay: undefined;
  Feedback: { failedMessageId: string } | undefined;
  FeedbackList: undefined;
  Battery: undefined;
  Privacy: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  ScreenProps<'Tabs'>
>;
