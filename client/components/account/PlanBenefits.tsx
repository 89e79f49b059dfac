import Download from "lucide-react-native/icons/download";
import Upload from "lucide-react-native/icons/upload";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";

import { IconTile } from "@/components/IconTile";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";

export function PlanBenefits(): ReactElement {
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon={Users} />}
        title="One card for the whole team"
        subtitle="Fix it once, and every phone has it."
      />
      <ListRow
        leading={<IconTile icon={Download} />}
        title="Start from a template"
        subtitle="Download from the public library."
      />
      <ListRow
        leading={<IconTile icon={Upload} />}
        title="Publish your own"
        subtitle="The surgeon’s name stays private."
      />
    </ListGroup>
  );
}
