import { I18n } from "i18n-js";

import { ENGLISH_SECTIONS } from "./locales/en";

const i18n = new I18n();
for (const section of ENGLISH_SECTIONS) {
  i18n.store({ en: section });
}

export function translate(key, options) {
  return i18n.t(key, options);
}

/** Joins `texts` as "a, b and c". */
export function formatList(texts) {
  const connector = translate("common.listConnector");
  return i18n.toSentence(texts, { twoWordsConnector: connector, lastWordConnector: connector });
}

/** Joins the non-empty `texts` as "a · b". */
export function joinDetails(...texts) {
  return texts.filter(Boolean).join(translate("common.detailSeparator"));
}
