import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { EmptyView } from "@/components/EmptyView";

export function NoTemplatesView({ title }: { title: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyView
      icon="library-big"
      title={title}
      message="To share a setup with everyone, open a card and choose “Publish as template”."
    >
      <Button
        variant="secondary"
        label="Go to my cards"
        onPress={() =>
          navigation.navigate("Tabs", { screen: "Cards" }, { pop: true })
        }
      />
    </EmptyView>
  );
}
