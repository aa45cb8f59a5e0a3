import { Image } from "expo-image";

import { getPhotoUrl } from "@/api/media";
import { useAccessToken } from "@/hooks/store/useSessionStore";

/** A photo from `GET /media/:key`. It is transparent until loaded, and decorative without `label`. */
export function RemotePhoto({ photoKey, label = "", style }) {
  const accessToken = useAccessToken();
  const source = {
    uri: getPhotoUrl(photoKey),
    headers: { Authorization: `Bearer ${accessToken}` },
    cacheKey: photoKey,
  };
  return (
    <Image
      source={source}
      recyclingKey={photoKey}
      accessible={label !== ""}
      accessibilityLabel={label}
      transition={150}
      style={style}
    />
  );
}
