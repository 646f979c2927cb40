import { Component, type ReactNode } from "react";

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Unmounts `children` when they throw, so that the screen around them stays, and mounts them again later. */
export class ContributionBoundary extends Component<
  { children: ReactNode },
  { hasFailed: boolean }
> {
  override state = { hasFailed: false };
  private retryDelayMs = FIRST_RETRY_DELAY_MS;
  private retryTimeout: ReturnType<typeof setTimeout> | undefined;

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override componentDidCatch(): void {
    clearTimeout(this.retryTimeout);
    this.retryTimeout = setTimeout(() => this.setState({ hasFailed: false }), this.retryDelayMs);
    this.retryDelayMs = Math.min(2 * this.retryDelayMs, MAX_RETRY_DELAY_MS);
  }

  override componentWillUnmount(): void {
    clearTimeout(this.retryTimeout);
  }

  override render(): ReactNode {
    return this.state.hasFailed ? null : this.props.children;
  }
}
