import { Component, type ReactNode } from "react";

import { Button } from "./Button";
import { EmptyView } from "./EmptyView";
import { Screen } from "./Screen";
import { ScreenScrollView } from "./ScreenScrollView";

interface CrashBoundaryState {
  hasError: boolean;
}

/** Replaces a tree that threw while rendering with a screen that can mount it again. */
export class CrashBoundary extends Component<
  { children: ReactNode },
  CrashBoundaryState
> {
  state: CrashBoundaryState = { hasError: false };

  static getDerivedStateFromError(): CrashBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <ScreenScrollView>
          <EmptyView
            isAnnounced
            icon="triangle-alert"
            title="Something went wrong"
            message="Everything you saved is still on this phone."
          >
            <Button
              label="Try again"
              onPress={() => this.setState({ hasError: false })}
            />
          </EmptyView>
        </ScreenScrollView>
      </Screen>
    );
  }
}
