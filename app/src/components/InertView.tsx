import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface InertViewProps extends ViewProps {
  isInert: boolean;
}

/** While `isInert`, the children stay mounted and visible but take no touch, focus or screen reader access. */
export function InertView({ isInert, style, ...viewProps }: InertViewProps): ReactElement {
  // react-native-web forwards `inert`, which React Native's types lack and its renderer ignores.
  const inertProps = { 'aria-hidden': isInert, inert: isInert };
  return <View collapsable={false} style={[style, isInert && styles.inert]} {...inertProps} {...viewProps} />;
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
