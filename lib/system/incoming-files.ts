import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { clearSharedPayloads, getSharedPayloads, type SharePayload } from "expo-sharing";
import { systemControlsModule } from "@/modules/system-controls";
import type { PickedFile } from "../device/pick-files";

type FilesListener = (files: PickedFile[]) => void;

const FILE_URL_PATTERN = /^(file|content):\/\//;
/** expo-sharing opens this URL after it has stored what was shared. */
const SHARE_URL_PATTERN = /^[\w.+-]+:\/\/expo-sharing\/?$/;
/** iOS copies an opened file into this directory, and never empties it. */
const IOS_INBOX_PATTERN = /^file:.*\/Documents\/Inbox\/[^/]+$/;
const SHARED_TEXT_FILE_NAME = "shared.txt";

/** URLs that arrived during launch, before the screens could take their files. */
const pendingUrls: string[] = [];
let listener: FilesListener | null = null;

async function describeFile(file: File): Promise<PickedFile> {
  const readBytes = (): Promise<Uint8Array> => file.bytes();
  try {
    // A content URI ends in an opaque id, and the importer takes a title from the file's name.
    const displayName = await systemControlsModule?.getDisplayName(file.uri);
    return { name: displayName ?? file.name, byteCount: file.size || null, readBytes };
  } catch {
    // The Import screen reports the file as unreadable if readBytes fails too.
    return { name: file.name, byteCount: null, readBytes };
  }
}

/** Returns `file` itself when the move fails, so that Import lists it by name with the others. */
async function moveToCache(file: File): Promise<File> {
  const directory = new Directory(Paths.cache, randomUUID());
  const destination = new File(directory, file.name);
  try {
    directory.create();
    await file.move(destination);
    return destination;
  } catch {
    return file;
  }
}

async function openFileUrl(url: string): Promise<PickedFile> {
  const file = new File(url);
  return describeFile(IOS_INBOX_PATTERN.test(url) ? await moveToCache(file) : file);
}

async function openSharedPayload({ shareType, value }: SharePayload): Promise<PickedFile> {
  // Android also labels a text file "text", with its URI as the value.
  if (value.startsWith("content://")) return describeFile(new File(value));
  // clearSharedPayloads deletes the share extension's copy.
  if (shareType !== "text") return describeFile(await moveToCache(new File(value)));
  const bytes = new TextEncoder().encode(value);
  return { name: SHARED_TEXT_FILE_NAME, byteCount: bytes.length, readBytes: async () => bytes };
}

async function openIncomingUrl(url: string): Promise<PickedFile[]> {
  if (FILE_URL_PATTERN.test(url)) return [await openFileUrl(url)];
  // getResolvedSharedPayloadsAsync is avoided, because it fetches a shared web address.
  const payloads = getSharedPayloads().filter(({ shareType }) => shareType !== "url");
  return Promise.all(payloads.map(openSharedPayload)).finally(clearSharedPayloads);
}

function deliverPendingUrls(): void {
  if (!listener) return;
  for (const url of pendingUrls.splice(0))
    void openIncomingUrl(url)
      .catch(() => [])
      .then(listener);
}

/** Takes `url` if it came from "Open with" or the share sheet, and returns whether it did. */
export function acceptIncomingUrl(url: string): boolean {
  if (!FILE_URL_PATTERN.test(url) && !SHARE_URL_PATTERN.test(url)) return false;
  pendingUrls.push(url);
  deliverPendingUrls();
  return true;
}

/** `onFiles` gets an empty list when what was shared holds no file or text. */
export function subscribeToIncomingFiles(onFiles: FilesListener): () => void {
  listener = onFiles;
  deliverPendingUrls();
  return () => {
    listener = null;
  };
}
