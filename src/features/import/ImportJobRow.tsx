import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { ImportErrorCode } from "@worship/core/import/import-error";
import { MAX_IMPORT_FILE_MEGABYTES } from "@worship/core/import/import-limits";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { ListRow } from "@/src/components/layout/ListRow";
import { KeyBadge } from "@/src/components/songs/KeyBadge";
import type { IconName } from "@/src/components/text/Icon";
import type { ImportJob } from "./use-import-jobs";

const STATUSES: Record<ImportJob["status"], { icon: IconName; text: MessageDescriptor }> = {
  queued: { icon: "clock-outline", text: msg`Waiting` },
  parsing: { icon: "progress-clock", text: msg`Reading` },
  review: { icon: "file-edit-outline", text: msg`Ready to review` },
  saved: { icon: "check-circle-outline", text: msg`Saved` },
  failed: { icon: "alert-circle-outline", text: msg`Failed` },
};

const ERROR_MESSAGES: Record<ImportErrorCode, MessageDescriptor> = {
  "empty-file": msg`There are no lyrics or chords in this file.`,
  "file-too-large": msg`This file is larger than ${MAX_IMPORT_FILE_MEGABYTES} MB.`,
  "song-too-long": msg`This is too long for one song. Split it into several files.`,
  "unsupported-format": msg`This is not a chord sheet. Save it as ChordPro or plain text.`,
  "unreadable-file": msg`This file could not be read. Save it again as UTF-8 text.`,
};

function describeJob({ status, error, draft }: ImportJob): MessageDescriptor {
  if (error) return ERROR_MESSAGES[error];
  return draft && draft.warnings.length > 0
    ? msg`Check the brackets in this chart`
    : STATUSES[status].text;
}

export function ImportJobRow({ job }: { job: ImportJob }): ReactNode {
  const { t } = useLingui();
  const openReview = (): void =>
    router.push({ pathname: "/import/[jobId]", params: { jobId: job.id } });
  return (
    <ListRow
      icon={STATUSES[job.status].icon}
      isDestructive={job.status === "failed"}
      title={job.draft?.fields.title ?? job.fileName}
      subtitle={t(describeJob(job))}
      trailing={<KeyBadge keyName={job.draft?.fields.key ?? ""} />}
      onPress={job.status === "review" ? openReview : undefined}
    />
  );
}
