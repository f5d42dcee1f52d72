import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { InertView } from '@/components/InertView';
import { useIsModalOpen } from './modalStack';

/** Makes the children inert while a dialog or sheet is open. */
export function ModalBackground({ children }: PropsWithChildren): ReactElement {
  return (
    <InertView isInert={useIsModalOpen()} style={styles.fill}>
      {children}
    </InertView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
