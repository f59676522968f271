import type { FlashListProps } from '@shopify/flash-list';

/** What holds a list's row. Phones use the list's own. */
export const Cell: FlashListProps<unknown>['CellRendererComponent'] = undefined;
