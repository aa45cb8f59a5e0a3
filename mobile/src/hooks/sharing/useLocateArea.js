import { useMutation } from "@tanstack/react-query";

import { useServices } from "@/contexts/ServicesContext";
import { getAreaCell } from "@/domain/areaCell";

/**
 * A mutation that reads the phone's position once and keeps only its area cell.
 * `onUnavailable` is called if the permission is denied or the phone has no position.
 */
export function useLocateArea({ onLocated, onUnavailable }) {
  const { location } = useServices();
  return useMutation({
    mutationFn: async () => getAreaCell(await location.requestCoordinate()),
    onSuccess: (areaCell) => onLocated(areaCell),
    onError: () => onUnavailable(),
  });
}
