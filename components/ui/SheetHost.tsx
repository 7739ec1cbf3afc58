import { PortalProvider } from '@gorhom/portal';
import { noop } from 'es-toolkit';
import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  useState,
} from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

export const SheetCountContext = createContext<Dispatch<SetStateAction<number>>>(noop);

/** Renders open sheets above `children`, and hides `children` from screen readers meanwhile. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const { tw } = useTheme();
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <SheetCountContext value={setSheetCount}>
      <PortalProvider>
        <View aria-hidden={sheetCount > 0} collapsable={false} style={tw`flex-1`}>
          {children}
        </View>
      </PortalProvider>
    </SheetCountContext>
  );
}
