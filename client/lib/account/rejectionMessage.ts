import { CARD_FIELD_LABELS } from "../cards/cardLabels";

const TEXT_FIELD_LABELS = new Map(
  Object.entries({
    ...CARD_FIELD_LABELS,
    orName: "OR",
    ownerRole: "My role",
  }),
);

type NamedItems = readonly { name: string }[];

/**
 * Tells the user what to correct in a rejected record. `invalidPaths` are the server's dotted
 * paths, such as "data.items.3.note", and `items` are those of the rejected card.
 */
export function getRejectionMessage(
  invalidPaths: readonly string[],
  items: NamedItems = [],
): string {
  const labels = new Set(
    invalidPaths.flatMap((path) => findPathLabel(path, items) ?? []),
  );
  if (labels.size === 0)
    return "Scrubset couldn’t accept this change. Check the details and save again.";
  return `Check ${[...labels].join(" and ")}. The text is too long, or has a character that can’t be saved.`;
}

function findPathLabel(path: string, items: NamedItems): string | undefined {
  const [, field = "", index] = path.split(".");
  if (field === "label") return "the custom milestone’s name";
  if (field === "steps" && index) return `step ${Number(index) + 1}`;
  if (field === "members" && index) return `team member ${Number(index) + 1}`;
  const name =
    field === "items"
      ? items[Number(index)]?.name
      : TEXT_FIELD_LABELS.get(field);
  return name === undefined ? undefined : `“${name}”`;
}
