import { useNavigation } from "@react-navigation/native";
import FileUp from "lucide-react-native/icons/file-up";
import Trash from "lucide-react-native/icons/trash";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";

import { IconTile } from "@/components/IconTile";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { SectionTitle } from "@/components/SectionTitle";
import { useSessionStore } from "@/stores/sessionStore";

export function WorkSection(): ReactElement {
  const navigation = useNavigation();
  const memberships = useSessionStore((state) => state.memberships);
  return (
    <>
      <SectionTitle variant="overline" title="Work" />
      <ListGroup>
        <ListRow
          leading={<IconTile icon={Users} />}
          title="Teams"
          subtitle={memberships.map(({ teamName }) => teamName).join(", ")}
          hasChevron
          onPress={() => navigation.navigate("Teams")}
        />
        <ListRow
          leading={<IconTile icon={FileUp} />}
          title="Import and export"
          hasChevron
          onPress={() => navigation.navigate("ImportExport")}
        />
        <ListRow
          leading={<IconTile icon={Trash} />}
          title="Recently deleted"
          hasChevron
          onPress={() => navigation.navigate("RecentlyDeleted")}
        />
      </ListGroup>
    </>
  );
}
