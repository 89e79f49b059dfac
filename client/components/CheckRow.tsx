import type { ReactElement, ReactNode } from "react";

import { useServices } from "@/hooks/useServices";

import { Checkmark } from "./Checkmark";
import { ListRow } from "./ListRow";

interface CheckRowProps {
  title: string;
  subtitle?: string | null;
  trailing?: ReactNode;
  children?: ReactNode;
  isChecked: boolean;
  onToggle: () => void;
}

/** A row that is one large checkbox. Also the app's on/off control. */
export function CheckRow({
  isChecked,
  onToggle,
  ...rowProps
}: CheckRowProps): ReactElement {
  const { haptics } = useServices();
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      leading={<Checkmark isChecked={isChecked} />}
      onPress={() => {
        haptics.playSelection();
        onToggle();
      }}
      {...rowProps}
    />
  );
}
