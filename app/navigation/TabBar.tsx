import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { TAB_BAR_HEIGHT } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useToastInset } from '@/hooks/useToastInset';

import type { TabParams } from './routes';

const TAB_ICONS: Record<keyof TabParams, IconName> = { Map: 'map', Pins: 'pin', Settings: 'cog' };

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { tw } = useTheme();
  useToastInset(TAB_BAR_HEIGHT + insets.bottom);
  return (
    <View
      // iOS has no tab role: VoiceOver says "tab, 1 of 3" for the children of a `tabbar`.
      accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'}
      collapsable={false}
      style={[tw`flex-row border-t border-border bg-surface`, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map(({ key, name, params }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={name}
            aria-selected={isSelected}
            onPress={() => {
              // A second press on the Pins tab scrolls its list to the top.
              navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
              navigation.navigate(name, params);
            }}
            style={[tw`flex-1 items-center justify-center gap-0.5`, { height: TAB_BAR_HEIGHT }]}
          >
            {isSelected ? <View style={tw`absolute -top-px h-[3px] w-10 bg-primary`} /> : null}
            <Icon name={TAB_ICONS[name as keyof TabParams]} size={24} color={color} />
            <AppText
              variant="control"
              color={color}
              maxFontSizeMultiplier={1.2}
              style={tw`text-[12px]`}
            >
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
