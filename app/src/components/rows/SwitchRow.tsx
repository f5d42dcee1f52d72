import type { ReactElement } from 'react';
import { Switch } from 'react-native-paper';

import { InertView } from '@/components/InertView';
import { useColors } from '@/theme/theme';
import { ListRow, type RowLabelProps } from './ListRow';

interface SwitchRowProps extends RowLabelProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, so that the touch target is larger than the switch. */
export function SwitchRow({ value, onChange, ...labelProps }: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <ListRow
      {...labelProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <InertView isInert>
          <Switch value={value} color={colors.accent} />
        </InertView>
      }
    />
  );
}
