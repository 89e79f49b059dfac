import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { EmptyView } from "@/components/EmptyView";
import { ScreenScrollView } from "@/components/ScreenScrollView";
import { formatCount } from "@/lib/formatCount";

interface DoneStepProps {
  cardCount: number;
  onRestart: () => void;
}

export function DoneStep({
  cardCount,
  onRestart,
}: DoneStepProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ScreenScrollView>
      <EmptyView
        icon="check"
        title={`${formatCount(cardCount, "card")} imported`}
        message="Imported cards are private to you. Look each one over before its first case."
      >
        <Button
          label="View cards"
          onPress={() =>
            navigation.navigate("Tabs", { screen: "Cards" }, { pop: true })
          }
        />
        <Button variant="secondary" label="Import more" onPress={onRestart} />
      </EmptyView>
    </ScreenScrollView>
  );
}
