import type { ReactElement } from 'react';

import { SettingsGroup } from './SettingsGroup';
import { SettingsRow, type SettingsRowProps } from './SettingsRow';
import { Sheet, type SheetProps } from './Sheet';

interface SheetAction extends Pick<SettingsRowProps, 'label' | 'icon' | 'isDestructive'> {
  onPress: () => void;
}

interface ActionSheetProps extends Omit<SheetProps, 'children'> {
  actions: readonly SheetAction[];
}

/** Closes itself, then runs the chosen action. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <SettingsGroup>
        {actions.map(({ onPress, ...rowProps }) => (
          <SettingsRow
            key={rowProps.label}
            accessory={null}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
            {...rowProps}
          />
        ))}
      </SettingsGroup>
    </Sheet>
  );
}
