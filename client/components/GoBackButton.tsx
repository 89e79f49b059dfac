import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "./Button";

/** The action of an empty state whose screen has nothing else to offer. */
export function GoBackButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      variant="secondary"
      label="Go back"
      onPress={() => navigation.goBack()}
    />
  );
}
