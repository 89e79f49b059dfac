import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { EmptyView } from "@/components/EmptyView";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenScrollView } from "@/components/ScreenScrollView";

export function MissingCardScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader />
      <ScreenScrollView>
        <EmptyView
          icon="file-x"
          title="This card is gone"
          message="It was deleted, or is no longer shared with you."
        >
          <Button
            variant="secondary"
            label="Open Recently deleted"
            onPress={() => navigation.navigate("RecentlyDeleted")}
          />
        </EmptyView>
      </ScreenScrollView>
    </Screen>
  );
}
