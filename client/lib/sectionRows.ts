export interface ListSection<Item> {
  title: string;
  detail?: string;
  items: readonly Item[];
}

interface ItemRow<Item> {
  type: "item";
  item: Item;
  isFirst: boolean;
  isLast: boolean;
}

export type SectionRow<Item> =
  { type: "title"; section: ListSection<Item> } | ItemRow<Item>;

// A list renders a cell again only if its row's identity changes.
const rowsByItem = new WeakMap<object, ItemRow<object>>();

function getItemRow<Item extends object>(
  item: Item,
  isFirst: boolean,
  isLast: boolean,
): ItemRow<Item> {
  const cachedRow = rowsByItem.get(item) as ItemRow<Item> | undefined;
  if (cachedRow?.isFirst === isFirst && cachedRow.isLast === isLast)
    return cachedRow;
  const row = { type: "item", item, isFirst, isLast } as const;
  rowsByItem.set(item, row);
  return row;
}

/** Flattens `sections` for a virtualized list, omitting the empty ones. */
export function toSectionRows<Item extends object>(
  sections: readonly ListSection<Item>[],
): SectionRow<Item>[] {
  const rows: SectionRow<Item>[] = [];
  for (const section of sections) {
    const lastIndex = section.items.length - 1;
    if (lastIndex >= 0) rows.push({ type: "title", section });
    section.items.forEach((item, index) => {
      rows.push(getItemRow(item, index === 0, index === lastIndex));
    });
  }
  return rows;
}
