import { translate } from "@/constants/i18n";

const MAX_LINE_COUNT = 4;

/** Returns one line for each of the first rejections, naming the food and the cause. */
export function describeRejections(rejections) {
  const lines = rejections.slice(0, MAX_LINE_COUNT).map(describeRejection);
  if (rejections.length > lines.length) {
    lines.push(translate("sync.rejected.more", { count: rejections.length - lines.length }));
  }
  return lines.join("\n");
}

function describeRejection({ rowName, code, fieldNames }) {
  return translate("sync.rejected.line", {
    name: rowName || translate("sync.rejected.unnamed"),
    reason: translate(`sync.rejected.reasons.${fieldNames[0] ?? code}`, {
      defaults: [{ scope: "sync.rejected.reasons.unknown" }],
    }),
  });
}
