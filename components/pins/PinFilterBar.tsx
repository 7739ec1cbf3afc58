import { xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { PinFilter } from '@/lib/pins/search';
import { PIN_TYPES } from '@/types/pin';

import { SearchField } from '../ui/SearchField';
import { PinTypeChip } from './PinTypeChip';

type Props = { filter: PinFilter; onChange: (filter: PinFilter) => void };

export function PinFilterBar({ filter, onChange }: Props): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-2.5 border-b border-border pb-3`}>
      <View style={tw`px-4`}>
        <SearchField
          label="Search pins"
          placeholder="Search names, notes, addresses"
          value={filter.query}
          onChange={(query) => onChange({ ...filter, query })}
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={tw`gap-1.5 px-4`}
      >
        {PIN_TYPES.map((type) => (
          <PinTypeChip
            key={type}
            role="checkbox"
            type={type}
            isSelected={filter.types.includes(type)}
            onPress={() => onChange({ ...filter, types: xor(filter.types, [type]) })}
          />
        ))}
      </ScrollView>
    </View>
  );
}
