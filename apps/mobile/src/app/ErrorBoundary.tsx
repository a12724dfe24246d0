import { Component, type ReactNode } from "react";

import type { AppServices } from "../platform/appServices";
import { RenderFailureScreen } from "./FailureScreens";

type ErrorBoundaryProps = Pick<AppServices, "logError"> & { children: ReactNode };
type ErrorBoundaryState = { hasError: boolean };

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    this.props.logError("Rendering failed", error);
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <RenderFailureScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
