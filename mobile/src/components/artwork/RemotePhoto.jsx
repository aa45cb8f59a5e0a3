import { Image } from "expo-image";
import { useMemo } from "react";

import { getPhotoUrl } from "@/api/media";
import { useAccessToken } from "@/hooks/store/useSessionStore";

/** A photo from `GET /media/:key`. It is transparent until loaded, and decorative without `label`. */
export function RemotePhoto({ photoKey, label = "", style }) {
  const accessToken = useAccessToken();
  const source = useMemo(
    () => ({
      uri: getPhotoUrl(photoKey),
      headers: { Authorization: `Bearer ${accessToken}` },
      cacheKey: photoKey,
    }),
    [photoKey, accessToken],
  );
  return (
    <Image
      source={source}
      recyclingKey={photoKey}
      accessible={label !== ""}
      accessibilityLabel={label}
      style={style}
    />
  );
}
