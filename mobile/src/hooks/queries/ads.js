import { useQuery } from "@tanstack/react-query";
import { millisecondsInHour } from "date-fns/constants";

import { fetchBanners } from "@/api/ads";

export function useBannersQuery() {
  return useQuery({ queryKey: ["banners"], queryFn: fetchBanners, staleTime: millisecondsInHour });
}
