import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle } from 'react-native-svg';

import { PIN_TYPE_LABELS } from '@/constants/labels';
import { useTheme } from '@/hooks/useTheme';
import type { PinType } from '@/types/pin';

import { PIN_TYPE_STYLES } from '../../pins/pinTypeStyles';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { SceneBackdrop } from './SceneFrame';
import { SceneText } from './SceneText';

const QUERY = 'Harb';

const RESULTS = [
  { type: 'hotel', name: 'Harbour Inn', note: 'Room 412', distance: '480 m' },
  { type: 'restaurant', name: 'Harbour Grill', note: 'Ask for the terrace', distance: '1.2 km' },
] as const;

function FilterChip({ type, isSelected }: { type: PinType; isSelected?: boolean }): ReactElement {
  const { tw } = useTheme();
  const { icon, color } = PIN_TYPE_STYLES[type];
  return (
    <Card
      style={tw.style(
        'h-10 grow flex-row items-center justify-center gap-1.5 rounded-control',
        isSelected && `border-${color} bg-${color}`,
      )}
    >
      <Icon name={icon} size={18} color={isSelected ? 'onPrimary' : color} />
      <SceneText variant="control" color={isSelected ? 'onPrimary' : 'text'}>
        {PIN_TYPE_LABELS[type]}
      </SceneText>
    </Card>
  );
}

function ResultCard({ type, name, note, distance }: (typeof RESULTS)[number]): ReactElement {
  const { tw } = useTheme();
  return (
    <Card isFloating style={tw`flex-row items-center gap-3 p-3`}>
      <IconTile {...PIN_TYPE_STYLES[type]} size={44} />
      <View style={tw`flex-1`}>
        <SceneText variant="rowTitle">{name}</SceneText>
        <SceneText variant="secondary" color="textSecondary">
          {note}
        </SceneText>
      </View>
      <SceneText variant="figure">{distance}</SceneText>
    </Card>
  );
}

export function FindingScene(): ReactElement {
  const { colors, tw } = useTheme();
  return (
    <>
      <SceneBackdrop>
        {range(44, 560, 34).map((radius) => (
          <Circle key={radius} cx={44} cy={62} r={radius} fill="none" stroke={colors.border} />
        ))}
      </SceneBackdrop>
      <View style={tw`flex-1 justify-center gap-2.5 px-5`}>
        <Card isFloating style={tw`h-13 flex-row items-center border-2 border-primary px-3`}>
          <Icon name="magnify" size={24} color="primary" />
          <SceneText variant="rowTitle" style={tw`pl-2`}>
            {QUERY}
          </SceneText>
          <View style={tw`ml-0.5 h-6 w-0.5 bg-primary`} />
        </Card>
        <View style={tw`mb-2.5 flex-row gap-2`}>
          <FilterChip isSelected type="hotel" />
          <FilterChip type="car" />
          <FilterChip isSelected type="restaurant" />
        </View>
        {RESULTS.map((result) => (
          <ResultCard key={result.name} {...result} />
        ))}
      </View>
    </>
  );
}
