import { useNavigation } from "@react-navigation/native";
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
          leading={<IconTile icon="users" />}
          title="Teams"
          subtitle={memberships.map(({ teamName }) => teamName).join(", ")}
          hasChevron
          onPress={() => navigation.navigate("Teams")}
        />
        <ListRow
          leading={<IconTile icon="file-up" />}
          title="Import and export"
          hasChevron
          onPress={() => navigation.navigate("ImportExport")}
        />
        <ListRow
          leading={<IconTile icon="trash" />}
          title="Recently deleted"
          hasChevron
          onPress={() => navigation.navigate("RecentlyDeleted")}
        />
      </ListGroup>
    </>
  );
}
