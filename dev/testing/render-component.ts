import { act, type ComponentType, createElement } from "react";
import { create } from "react-test-renderer";

Object.assign(globalThis, {
  IS_REACT_ACT_ENVIRONMENT: true,
  IS_REACT_NATIVE_TEST_ENVIRONMENT: true,
});

interface RenderedComponent {
  getTree(): unknown;
  unmount(): void;
}

/** Renders `Component` under Vitest, where host components are plain strings. */
export async function renderComponent(Component: ComponentType): Promise<RenderedComponent> {
  const renderer = await act(async () => create(createElement(Component)));
  return { getTree: () => renderer.toJSON(), unmount: () => act(() => void renderer.unmount()) };
}
