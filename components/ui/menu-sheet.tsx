import type { ReactElement } from 'react';

import { BottomSheet, type BottomSheetProps } from './bottom-sheet';
import { RowCard } from './card';
import { MenuRow, type MenuRowProps } from './menu-row';

interface MenuSheetProps extends Pick<BottomSheetProps, 'isOpen' | 'onClose' | 'title'> {
  /** `false` leaves an item out. Pressing an item closes the sheet. */
  items: readonly (MenuRowProps | false)[];
}

export function MenuSheet({ items, ...sheetProps }: MenuSheetProps): ReactElement {
  return (
    <BottomSheet {...sheetProps}>
      <RowCard>
        {items.map(
          (item, index) =>
            item && (
              <MenuRow
                key={index}
                {...item}
                onPress={() => {
                  sheetProps.onClose();
                  item.onPress();
                }}
              />
            ),
        )}
      </RowCard>
    </BottomSheet>
  );
}
