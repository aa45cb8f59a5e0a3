import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** Streams `url` to disk without passing through JavaScript, and resolves to the file's URI. */
export async function downloadFile({ url, headers, name }) {
  const directory = getDownloadDirectory();
  directory.create({ idempotent: true });
  const destination = new File(directory, name);
  const file = await File.downloadFileAsync(url, destination, { headers, idempotent: true });
  return file.uri;
}

export function shareFile(uri, { mimeType }) {
  return shareAsync(uri, { mimeType });
}

export async function deleteDownloads() {
  const directory = getDownloadDirectory();
  if (directory.exists) {
    directory.delete();
  }
}

function getDownloadDirectory() {
  return new Directory(Paths.cache, "downloads");
}
