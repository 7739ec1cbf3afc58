import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';

import { FLOATING_SHADOW, TOAST_DURATION_MS } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsForeground, useIsScreenReaderEnabled } from '@/hooks/useEnvironment';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useStores } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import type { Toast } from '@/stores/createToastStore';

import { AppText } from './AppText';
import { FadeView } from './FadeView';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

const TONE_ICONS = { success: 'check-circle', error: 'alert-circle', info: 'information' } as const;

const COUNTDOWN: CSSAnimationProperties = {
  animationName: { from: { width: '100%' }, to: { width: '0%' } },
  animationDuration: TOAST_DURATION_MS,
  animationTimingFunction: 'linear',
};

export function ToastView({ toast }: { toast: Toast }): ReactElement {
  const { id, message, detail, tone, actions = [] } = toast;
  const { tw } = useTheme();
  const { toasts } = useStores();
  const hasLargeText = useHasLargeText();
  const isMotionReduced = useReducedMotion();
  // Reaching an action with a screen reader takes longer than the timeout.
  const isPersistent = useIsScreenReaderEnabled() && actions.length > 0;
  const isCountingDown = useIsForeground() && !isPersistent;
  useAnnouncement(detail ? `${message}. ${detail}` : message);

  useEffect(() => {
    if (!isCountingDown) return;
    const timer = setTimeout(() => toasts.dismissToast(id), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [id, isCountingDown, toasts]);

  return (
    <FadeView style={[tw`mb-2 rounded-card bg-text`, FLOATING_SHADOW]}>
      <View
        style={tw`min-h-13 flex-row flex-wrap items-center justify-end overflow-hidden rounded-card px-1`}
      >
        <View
          style={tw.style(
            'min-h-13 flex-1 flex-row items-center gap-3 px-3 py-2',
            hasLargeText && actions.length > 0 ? 'min-w-full' : 'min-w-40',
          )}
        >
          {tone ? <Icon name={TONE_ICONS[tone]} color="background" /> : null}
          <View accessible style={tw`flex-1`}>
            <AppText color="background">{message}</AppText>
            {detail ? (
              <AppText variant="caption" color="background">
                {detail}
              </AppText>
            ) : null}
          </View>
        </View>
        {actions.map(({ label, onPress }) => (
          <Touchable
            key={label}
            aria-label={label}
            onPress={() => {
              toasts.dismissToast(id);
              onPress();
            }}
            style={tw`justify-center px-3`}
          >
            <AppText variant="button" color="inverseAction" style={tw`text-[14px]`}>
              {label}
            </AppText>
          </Touchable>
        ))}
        {isPersistent || actions.length === 0 ? (
          <IconButton
            icon="close"
            label="Dismiss"
            color="background"
            onPress={() => toasts.dismissToast(id)}
          />
        ) : null}
        {actions.length > 0 && isCountingDown && !isMotionReduced ? (
          <Animated.View
            style={[tw`absolute bottom-0 left-0 h-[3px] bg-inverseAction`, COUNTDOWN]}
          />
        ) : null}
      </View>
    </FadeView>
  );
}
