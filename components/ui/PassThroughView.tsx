import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

const styles = StyleSheet.create({ passThrough: { pointerEvents: 'box-none' } });

/** An overlay whose children take touches while its empty area passes them to the view below. */
export function PassThroughView({ style, ...props }: ViewProps): ReactElement {
  return <View style={[styles.passThrough, style]} {...props} />;
}
