import type { ReactElement } from "react";

import { IconTile } from "@/components/IconTile";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";

export function PlanBenefits(): ReactElement {
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon="users" />}
        title="One card for the whole team"
        subtitle="Fix it once, and every phone has it."
      />
      <ListRow
        leading={<IconTile icon="download" />}
        title="Start from a template"
        subtitle="Download from the public library."
      />
      <ListRow
        leading={<IconTile icon="upload" />}
        title="Publish your own"
        subtitle="The surgeon’s name stays private."
      />
    </ListGroup>
  );
}
