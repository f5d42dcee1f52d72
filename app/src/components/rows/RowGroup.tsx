import { Children, Fragment, isValidElement, type ReactElement, use } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { Divider } from 'react-native-paper';

import { Card, IsOnSurfaceContext } from '@/components/Card';
import { GUTTER } from '@/theme/layout';

/** A card of rows with a divider between each pair. */
export function RowGroup({ children, ...viewProps }: ViewProps): ReactElement {
  const isOnSurface = use(IsOnSurfaceContext);
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card isFlush style={isOnSurface && styles.borderless} {...viewProps}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ borderless: { marginHorizontal: -GUTTER, borderWidth: 0 } });
