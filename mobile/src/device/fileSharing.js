import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export async function shareFile({ name, mimeType, bytes }) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  await file.write(bytes);
  await shareAsync(file.uri, { mimeType });
}
