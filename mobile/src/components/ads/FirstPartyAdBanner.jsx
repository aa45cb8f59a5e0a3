import { useState } from "react";

import { Touchable } from "@/components/themed/Touchable";
import { translate } from "@/constants/i18n";
import { useServices } from "@/contexts/ServicesContext";
import { useBannersQuery } from "@/hooks/queries/ads";

import { AdSlot } from "./AdSlot";

/** The release `AdBanner`: one of the operator's banners at random, or nothing if there are none. */
export function FirstPartyAdBanner() {
  const { system } = useServices();
  const { data: banners = [] } = useBannersQuery();
  const [randomFraction] = useState(Math.random);
  const banner = banners[Math.floor(randomFraction * banners.length)];
  if (!banner) {
    return null;
  }

  const { title, text, photoKey, url } = banner;
  return (
    <Touchable
      role="link"
      label={translate("ads.label", { title, text })}
      onPress={() => system.openUrl(url)}
    >
      <AdSlot title={title} text={text} photoKey={photoKey} />
    </Touchable>
  );
}
