import { useNavigation } from "@react-navigation/native";
import ListChecks from "lucide-react-native/icons/list-checks";
import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { EmptyView } from "@/components/EmptyView";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenScrollView } from "@/components/ScreenScrollView";

interface NoItemsViewProps {
  screenTitle: string;
  message: string;
}

/** The whole screen for a list whose items went away while it was open. */
export function NoItemsView({
  screenTitle,
  message,
}: NoItemsViewProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader title={screenTitle} />
      <ScreenScrollView>
        <EmptyView icon={ListChecks} title="No items" message={message}>
          <Button
            variant="secondary"
            label="Go back"
            onPress={() => navigation.goBack()}
          />
        </EmptyView>
      </ScreenScrollView>
    </Screen>
  );
}
