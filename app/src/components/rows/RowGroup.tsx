import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { Divider } from 'react-native-paper';

import { Card } from '../Card';

/** A card of rows with a divider between each pair. */
export function RowGroup({ children, ...viewProps }: ViewProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card isFlush {...viewProps}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
