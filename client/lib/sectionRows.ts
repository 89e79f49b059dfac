export interface ListSection<Item> {
  title: string;
  detail?: string;
  items: readonly Item[];
}

export type SectionRow<Item> =
  | { type: "title"; section: ListSection<Item> }
  | { type: "item"; item: Item; isFirst: boolean; isLast: boolean };

/** Flattens `sections` for a virtualized list, omitting the empty ones. */
export function toSectionRows<Item>(
  sections: readonly ListSection<Item>[],
): SectionRow<Item>[] {
  const rows: SectionRow<Item>[] = [];
  for (const section of sections) {
    const lastIndex = section.items.length - 1;
    if (lastIndex >= 0) rows.push({ type: "title", section });
    section.items.forEach((item, index) => {
      rows.push({
        type: "item",
        item,
        isFirst: index === 0,
        isLast: index === lastIndex,
      });
    });
  }
  return rows;
}
