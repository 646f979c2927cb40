import type * as Widgets from "expo-widgets";
import { createEmitter, createStandIn } from "./stand-in";

const events = createEmitter();

/** The layout of each widget and Live Activity, which Babel has compiled to a string. */
export const layoutsByName = new Map<string, unknown>();

export const widget = createStandIn<Widgets.Widget>({ updateTimeline() {} });

export const liveActivity = createStandIn<Widgets.LiveActivity>({
  async update() {},
  async end() {},
});

export const liveActivityFactory = createStandIn<Widgets.LiveActivityFactory>({
  start: () => liveActivity,
  getInstances: () => [],
});

export const expoWidgets = createStandIn<typeof Widgets>({
  createWidget(name, layout) {
    layoutsByName.set(name, layout);
    return widget as never;
  },
  createLiveActivity(name, layout) {
    layoutsByName.set(name, layout);
    return liveActivityFactory;
  },
  addUserInteractionListener: (listener) => events.addListener("interaction", listener),
});

export function pressWidgetButton(target: string): void {
  events.emit("interaction", createStandIn<Widgets.UserInteractionEvent>({ target }));
}
