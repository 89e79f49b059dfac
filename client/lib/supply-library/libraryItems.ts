import drapes from "@/data/supply-library/drapes.json";
import dressings from "@/data/supply-library/dressings.json";
import equipment from "@/data/supply-library/equipment.json";
import implants from "@/data/supply-library/implants.json";
import instruments from "@/data/supply-library/instruments.json";
import needles from "@/data/supply-library/needles.json";
import positioning from "@/data/supply-library/positioning.json";
import supplies from "@/data/supply-library/supplies.json";
import sutures from "@/data/supply-library/sutures.json";

/** In the order of the picker's filters. */
export const LIBRARY_CATEGORIES = [
  "suture",
  "supply",
  "instrument",
  "equipment",
  "positioning",
  "drape",
  "dressing",
  "implant",
] as const;

export type LibraryCategory = (typeof LIBRARY_CATEGORIES)[number];

export interface LibraryItem {
  id: string;
  category: LibraryCategory;
  subcategory: string;
  name: string;
  size: string | null;
  material: string | null;
  needleCode: string | null;
  needlePoint: string | null;
  /** A key of the theme's `packetColors`. */
  packetColor: string | null;
  aliases: readonly string[];
  /** Other makers' brands. They find the item but are not the same product. */
  counterparts: readonly string[];
}

/** The JSON format. A group's fields apply to each of its items. */
interface ItemGroup {
  subcategory: string;
  material?: string;
  packetColor?: string;
  aliases?: string[];
  counterparts?: string[];
  items: {
    id: string;
    name: string;
    size?: string;
    needleCode?: string;
    aliases?: string[];
  }[];
}

const GROUPS_BY_CATEGORY: Record<LibraryCategory, ItemGroup[]> = {
  suture: sutures,
  supply: supplies,
  instrument: instruments,
  equipment,
  positioning,
  drape: drapes,
  dressing: dressings,
  implant: implants,
};

const NEEDLES: Record<string, { point: string; aliases: string[] }> = needles;

export const NEEDLE_CODES = [
  ...new Set(
    Object.entries(NEEDLES).flatMap(([code, { aliases }]) => [
      code,
      ...aliases,
    ]),
  ),
];

function expandGroup(
  group: ItemGroup,
  category: LibraryCategory,
): LibraryItem[] {
  return group.items.map((item) => {
    const needle = item.needleCode ? NEEDLES[item.needleCode] : undefined;
    return {
      id: item.id,
      category,
      subcategory: group.subcategory,
      name: item.name,
      size: item.size ?? null,
      material: group.material ?? null,
      needleCode: item.needleCode ?? null,
      needlePoint: needle?.point ?? null,
      packetColor: group.packetColor ?? null,
      counterparts: group.counterparts ?? [],
      aliases: [group, item, needle].flatMap((source) => source?.aliases ?? []),
    };
  });
}

export const LIBRARY_ITEMS: readonly LibraryItem[] = LIBRARY_CATEGORIES.flatMap(
  (category) =>
    GROUPS_BY_CATEGORY[category].flatMap((group) =>
      expandGroup(group, category),
    ),
);

const ITEMS_BY_ID = new Map(LIBRARY_ITEMS.map((item) => [item.id, item]));

/** Returns undefined for a custom item, and for an id from a newer library. */
export function findLibraryItem(id: string | null): LibraryItem | undefined {
  return id === null ? undefined : ITEMS_BY_ID.get(id);
}
