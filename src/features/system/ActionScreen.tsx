import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { useMutation } from "@tanstack/react-query";
import { parseAction } from "@worship/core/system/actions";
import { router, useFocusEffect, useNavigation } from "expo-router";
import { type ReactNode, useCallback, useEffect } from "react";
import { useDatabase } from "@/lib/storage/use-database";
import { Button } from "@/src/components/controls/Button";
import { AppBar } from "@/src/components/layout/AppBar";
import { Screen } from "@/src/components/layout/Screen";
import { EmptyState } from "@/src/components/states/EmptyState";
import { QueryView } from "@/src/components/states/QueryView";
import type { IconName } from "@/src/components/text/Icon";
import { type ActionFailure, type ActionTarget, runAction } from "./run-action";

interface FailureText {
  readonly icon: IconName;
  readonly title: MessageDescriptor;
  readonly message: MessageDescriptor;
  readonly exit: { readonly label: MessageDescriptor; readonly href: string };
}

const LIBRARY_EXIT = { label: msg`Open the Library`, href: "/" };
const SETLISTS_EXIT = { label: msg`Open Setlists`, href: "/setlists" };

const FAILURE_TEXTS: Record<ActionFailure, FailureText> = {
  "bad-link": {
    icon: "link-variant-off",
    title: msg`That link leads nowhere`,
    message: msg`It may be mistyped, or made for a newer version of the app.`,
    exit: LIBRARY_EXIT,
  },
  "no-song": {
    icon: "music-note-off-outline",
    title: msg`That song is not in your library`,
    message: msg`Search for it by other words, or import it.`,
    exit: LIBRARY_EXIT,
  },
  "no-service": {
    icon: "calendar-blank-outline",
    title: msg`No service is planned`,
    message: msg`Add a service with a date, and it will open from here.`,
    exit: SETLISTS_EXIT,
  },
  "no-performance": {
    icon: "playlist-play",
    title: msg`No performance is running`,
    message: msg`Open a service and tap Perform first.`,
    exit: SETLISTS_EXIT,
  },
};

function FailureState({ failure }: { failure: ActionFailure }): ReactNode {
  const { t } = useLingui();
  const { icon, title, message, exit } = FAILURE_TEXTS[failure];
  return (
    <EmptyState icon={icon} title={t(title)} message={t(message)}>
      <Button label={t(exit.label)} onPress={() => router.dismissTo(exit.href)} />
    </EmptyState>
  );
}

/** Returns to the tabs or to an open Performance screen, since neither may be in the stack twice. */
function TargetRedirect({ href, isTab }: ActionTarget): null {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      const routes = navigation.getState()?.routes ?? [];
      const performanceIndex = routes.findIndex(({ name }) => name.endsWith("perform"));
      if (href === "/perform" && performanceIndex >= 0)
        router.dismiss(routes.length - 1 - performanceIndex);
      else if (isTab) router.dismissTo(href);
      else router.replace(href);
    }, [navigation, href, isTab]),
  );
  return null;
}

/** Runs the action that a link's `parameters` name, once, and replaces itself with its screen. */
export function ActionScreen({ parameters }: { parameters: Record<string, unknown> }): ReactNode {
  const database = useDatabase();
  const { data, error, mutate } = useMutation({
    mutationFn: () => runAction(database, parseAction(parameters)),
  });
  useEffect(() => mutate(), [mutate]);
  return (
    <Screen>
      <AppBar />
      <QueryView query={{ data, error, refetch: () => mutate() }}>
        {(result) =>
          "href" in result ? (
            <TargetRedirect {...result} />
          ) : (
            <FailureState failure={result.failure} />
          )
        }
      </QueryView>
    </Screen>
  );
}
