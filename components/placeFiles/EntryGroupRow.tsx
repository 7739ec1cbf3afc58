import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { EntryGroup } from '@/lib/placeFiles/importSummary';
import { formatInteger } from '@/lib/text';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const MAX_LISTED_NAME_COUNT = 100;

/** A count with its reason. Pressing it lists the entries. */
export function EntryGroupRow({ group }: { group: EntryGroup }): ReactElement {
  const { title, explanation, names } = group;
  const { tw } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const canExpand = names.length > 0;
  const unlistedCount = names.length - MAX_LISTED_NAME_COUNT;
  const Container = canExpand ? Touchable : View;
  return (
    <View style={tw`border-t border-border`}>
      <Container
        accessible
        aria-label={`${title}: ${formatInteger(names.length)}. ${explanation}`}
        style={tw`min-h-14 flex-row items-center gap-2 py-2.5 pl-4 pr-2`}
        {...(canExpand && {
          'aria-expanded': isExpanded,
          onPress: () => setIsExpanded(!isExpanded),
        })}
      >
        <View style={tw`flex-1`}>
          <AppText variant="rowTitle">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {explanation}
          </AppText>
        </View>
        <AppText variant="readoutSmall" color={canExpand ? 'text' : 'textSecondary'}>
          {formatInteger(names.length)}
        </AppText>
        <View style={tw`w-6`}>
          {canExpand && (
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />
          )}
        </View>
      </Container>
      {isExpanded && (
        <View style={tw`gap-1.5 bg-surfaceInset px-4 py-3`}>
          {names.slice(0, MAX_LISTED_NAME_COUNT).map((name, index) => (
            <AppText key={index} variant="secondary" numberOfLines={2}>
              {name}
            </AppText>
          ))}
          {unlistedCount > 0 && (
            <AppText variant="control">{`and ${formatInteger(unlistedCount)} more`}</AppText>
          )}
        </View>
      )}
    </View>
  );
}
