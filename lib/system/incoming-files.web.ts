import type { PickedFile } from "../device/pick-files";

interface LaunchQueue {
  setConsumer(consumer: (parameters: { files: readonly FileSystemFileHandle[] }) => void): void;
}

/** Delivers "Open with" files to an installed app. Only desktop Chromium has it. */
declare const launchQueue: LaunchQueue | undefined;

function convertFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

/** A browser never delivers files by URL. */
export function acceptIncomingUrl(): boolean {
  return false;
}

/** Reports files that are dropped on the page or opened with the installed app. */
export function subscribeToIncomingFiles(onFiles: (files: PickedFile[]) => void): () => void {
  const controller = new AbortController();
  function handleDrag(event: DragEvent): void {
    if (!event.dataTransfer?.types.includes("Files")) return;
    // By default the browser would replace the app with the dropped file.
    event.preventDefault();
    if (event.type === "drop") onFiles([...event.dataTransfer.files].map(convertFile));
  }
  window.addEventListener("dragover", handleDrag, { signal: controller.signal });
  window.addEventListener("drop", handleDrag, { signal: controller.signal });
  if (typeof launchQueue !== "undefined") {
    launchQueue.setConsumer(async ({ files: handles }) => {
      const files = await Promise.all(handles.map((handle) => handle.getFile()));
      if (files.length > 0) onFiles(files.map(convertFile));
    });
  }
  return () => controller.abort();
}
