import type { ReactElement } from "react";

import { Badge } from "@/components/Badge";
import { Icon } from "@/components/Icon";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Sheet } from "@/components/Sheet";
import {
  closeMenu,
  type Menu,
  type MenuAction,
  runAndReportError,
} from "@/stores/overlayStore";

export function MenuSheet({ menu }: { menu: Menu }): ReactElement {
  return (
    <Sheet title={menu.title} onClose={closeMenu}>
      <ListGroup>
        {menu.actions.map((action, index) => (
          <MenuRow key={index} action={action} />
        ))}
      </ListGroup>
    </Sheet>
  );
}

function MenuRow({ action }: { action: MenuAction }): ReactElement {
  const color = action.isDestructive ? "danger" : "text";

  function handlePress(): void {
    // A second tap can be queued before the native view stops taking touches.
    const wasOpen = closeMenu();
    if (wasOpen) runAndReportError(action.onPress);
  }

  return (
    <ListRow
      aria-label={action.label}
      accessibilityHint={action.description}
      title={action.label}
      titleColor={color}
      subtitle={action.description}
      leading={action.icon && <Icon name={action.icon} color={color} />}
      trailing={
        <>
          {action.badge !== undefined && (
            <Badge label={action.badge} color="accentText" />
          )}
          {action.isSelected && <Icon name="check" color="accentText" />}
        </>
      }
      onPress={handlePress}
    />
  );
}
