import { type ReactElement, useDeferredValue } from "react";

import { Badge } from "@/components/Badge";
import { Icon } from "@/components/Icon";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import {
  closeMenu,
  type MenuAction,
  runAndReportError,
  useOverlayStore,
} from "@/stores/overlayStore";

import { SheetDialog } from "./SheetDialog";
import { SheetFrame } from "./SheetFrame";

/** Enough to fill a phone's screen. */
const FIRST_FRAME_ROW_COUNT = 14;

/** The sheet of `showMenu`. Its frame stays mounted, so that a tap mounts only the rows. */
export function MenuSheet(): ReactElement {
  const menu = useOverlayStore((state) => state.menu);
  const isOpen = useOverlayStore((state) => state.isMenuOpen);
  return (
    <SheetFrame
      isHidden={!isOpen}
      isClosing={menu !== null && !isOpen}
      onDismiss={closeMenu}
    >
      {menu && (
        <SheetDialog
          key={menu.title}
          title={menu.title}
          isHidden={!isOpen}
          isTopmost={isOpen}
          onClose={closeMenu}
        >
          <MenuRows actions={menu.actions} />
        </SheetDialog>
      )}
    </SheetFrame>
  );
}

function MenuRows({
  actions,
}: {
  actions: readonly MenuAction[];
}): ReactElement {
  const mountedActions = useDeferredValue(
    actions,
    actions.slice(0, FIRST_FRAME_ROW_COUNT),
  );
  return (
    <ListGroup>
      {mountedActions.map((action, index) => (
        <MenuRow key={index} action={action} />
      ))}
    </ListGroup>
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
