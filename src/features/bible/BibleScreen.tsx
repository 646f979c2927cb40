import { useNavigation } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { useBibleLibrary } from "@/lib/bible/use-bible-library";
import { AppBar } from "@/src/components/layout/AppBar";
import { Screen } from "@/src/components/layout/Screen";
import { QueryView } from "@/src/components/states/QueryView";
import { Reader, type ReaderRequest } from "./reader/Reader";

interface ParameterNavigation {
  setParams(params: ReaderRequest): void;
  getParent(): ParameterNavigation | undefined;
}

/** The router copies a link's parameters to every enclosing navigator. */
function clearRequest(navigation: ParameterNavigation): void {
  navigation.setParams({
    ref: undefined,
    translation: undefined,
    autoplay: undefined,
    q: undefined,
  });
  const parent = navigation.getParent();
  if (parent) clearRequest(parent);
}

function ReaderScreen({ isTab, request }: { isTab: boolean; request: ReaderRequest }): ReactNode {
  const libraryQuery = useBibleLibrary();
  return (
    <Screen isTab={isTab}>
      {!isTab && !libraryQuery.data && <AppBar />}
      <QueryView query={libraryQuery}>
        {(library) => <Reader library={library} isTab={isTab} request={request} />}
      </QueryView>
    </Screen>
  );
}

/** The Bible tab. A link's parameters are applied once and cleared, so a reload opens the last verse. */
export function BibleScreen({ request }: { request: ReaderRequest }): ReactNode {
  const requestKey = [request.ref, request.translation, request.autoplay, request.q].join("");
  const [applied, setApplied] = useState({ request, requestKey, count: 0 });
  if (requestKey !== applied.requestKey)
    setApplied(
      requestKey ? { request, requestKey, count: applied.count + 1 } : { ...applied, requestKey },
    );
  const navigation = useNavigation<ParameterNavigation>();
  // Waiting for the reader ensures that every enclosing navigator has mounted.
  const isReaderMounted = useBibleLibrary().data !== undefined;
  useEffect(() => {
    if (requestKey && isReaderMounted) clearRequest(navigation);
  }, [navigation, requestKey, isReaderMounted]);
  return <ReaderScreen key={applied.count} isTab request={applied.request} />;
}

/** The reader above another screen. It leaves the tab's reading position alone. */
export function PassageScreen({ request }: { request: ReaderRequest }): ReactNode {
  return <ReaderScreen key={request.ref} isTab={false} request={request} />;
}
