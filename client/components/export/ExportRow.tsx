import type { ReactElement } from "react";

import { Icon } from "@/components/Icon";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { formatCount } from "@/lib/formatCount";
import type { IconName } from "@/theme";

interface ExportRowProps {
  icon: IconName;
  title: string;
  /** Null while the records load. */
  count: number | null;
  /** The singular of what `count` counts. */
  noun: string;
  onExport: () => Promise<void>;
}

export function ExportRow({
  icon,
  title,
  count,
  noun,
  onExport,
}: ExportRowProps): ReactElement {
  const { runAction, isRunning } = useAsyncAction(onExport);
  if (!count) {
    return (
      <ListRow
        leading={<IconTile icon={icon} color="textMuted" />}
        title={title}
        titleColor="textMuted"
        subtitle={count === null ? "Loading…" : `No ${noun}s yet`}
      />
    );
  }
  return (
    <ListRow
      aria-busy={isRunning}
      leading={<IconTile icon={icon} />}
      title={title}
      subtitle={isRunning ? "Preparing the file…" : formatCount(count, noun)}
      trailing={<Icon name="share" color="textMuted" />}
      onPress={runAction}
    />
  );
}
