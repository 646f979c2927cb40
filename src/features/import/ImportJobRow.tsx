import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { type Href, router } from "expo-router";
import type { ReactNode } from "react";
import type { JobCategory, ListedJob } from "@/lib/import/job-repository";
import { ListRow } from "@/src/components/layout/ListRow";
import { KeyBadge } from "@/src/components/songs/KeyBadge";
import { Icon, type IconName } from "@/src/components/text/Icon";
import { describeFailure } from "./describe-failure";
import { useImportActivity } from "./use-import-actions";

export const CATEGORY_LABELS: Record<JobCategory, MessageDescriptor> = {
  pending: msg`Waiting`,
  service: msg`Added to Setlists`,
  failed: msg`Failed`,
  check: msg`Needs a check`,
  duplicate: msg({ message: "Duplicate", context: "import status" }),
  clean: msg`Ready to save`,
  saved: msg`Saved`,
  skipped: msg`Skipped`,
};

const CATEGORY_ICONS: Record<JobCategory, IconName> = {
  pending: "clock-outline",
  service: "playlist-music-outline",
  failed: "alert-circle-outline",
  check: "file-eye-outline",
  duplicate: "content-duplicate",
  clean: "file-music-outline",
  saved: "check-circle-outline",
  skipped: "minus-circle-outline",
};

function describeStatus(
  { status, category, isIdentical, isPreeti, isSkipped, duplicateSongId }: ListedJob,
  isRunning: boolean,
): MessageDescriptor {
  if (status === "parsing" && isRunning) return msg`Reading the file…`;
  if (category === "check" && isPreeti) return msg`Converted from the Preeti font`;
  if (category === "duplicate" && isIdentical) return msg`Exact duplicate`;
  return isSkipped && !duplicateSongId ? msg`Your version was kept` : CATEGORY_LABELS[category];
}

function getJobRoute({ id, status, setlistId, draftSongId, category }: ListedJob): Href | null {
  if (status === "review") return { pathname: "/import/[jobId]", params: { jobId: id } };
  if (setlistId) return { pathname: "/setlist/[id]", params: { id: setlistId } };
  return category === "saved" && draftSongId
    ? { pathname: "/song/[id]", params: { id: draftSongId } }
    : null;
}

export function ImportJobRow({ job }: { job: ListedJob }): ReactNode {
  const { t, i18n } = useLingui();
  const isRunning = useImportActivity(({ runCount }) => runCount > 0);
  const route = getJobRoute(job);
  const status =
    job.status === "failed" ? describeFailure(i18n, job) : t(describeStatus(job, isRunning));
  return (
    <ListRow
      icon={CATEGORY_ICONS[job.category]}
      isDestructive={job.status === "failed"}
      title={job.title ?? job.fileName}
      subtitle={job.title ? `${status} · ${job.fileName}` : status}
      trailing={
        job.setlistId ? (
          <Icon name="chevron-right" color="textMuted" />
        ) : (
          <KeyBadge keyName={job.key ?? ""} />
        )
      }
      onPress={route ? () => router.push(route) : undefined}
    />
  );
}
