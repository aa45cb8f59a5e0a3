"""The wording that says what a printed date means."""

import re
from enum import Enum, auto

from crispin.scans.text.folding import fold_text


class DateLabel(Enum):
    USE_BY = auto()
    BEST_BEFORE_END = auto()
    BEST_BEFORE = auto()
    # "EXP" is printed on tins as well as on meat, so it does not tell the kind of date.
    EXPIRY = auto()
    SELL_BY = auto()
    PRODUCTION = auto()
    LOT = auto()
    PROMOTION = auto()


# A space also matches nothing, because the OCR drops spaces.
LABEL_WORDINGS = {
    DateLabel.USE_BY: (
        "USE(?: OR FREEZE)?-? (?:BY|BEFORE)|CONSUME (?:BY|BEFORE)|VERBRAUCHEN BIS|JUSQU.?AU|DLC"
        "|CADUCIDAD|CAD|CONSUMAR(?:E|SI) ENTRO|TE GEBRUIKEN TOT|TGT|消費期限"
    ),
    DateLabel.BEST_BEFORE_END: r"(?:BEST )?BEFORE(?: THE)? END|B\.?B\.?E|AVANT FIN|BIS ENDE",
    DateLabel.BEST_BEFORE: (
        r"BEST(?: IF USED)?-? (?:BY|BE[FEP][O0C]RE)(?: DATE)?|B\.?B\.?D?|HALTBAR BIS|MHD|DDM|DLUO"
        "|PREFERENCE AVANT|MEILLEUR AVANT|PREFERENTE(?:MENTE)?|PREFERIBILMENTE|HOUDBAAR TOT|THT"
        "|BAST FORE|賞味期限"
    ),
    DateLabel.EXPIRY: "EXP(?:IRY|IRES|IRATION)?(?: DATE)?|SCAD(?:ENZA)?|VALIDADE|E(?=:)|有效期",
    DateLabel.SELL_BY: "SELL-? (?:BY|THRU)|DISPLAY UNTIL",
    DateLabel.PRODUCTION: (
        r"PRO(?:D|DUCED ON|DUCTION(?: DATE)?|[.:])|PRD|MF[GD]|MANUFACTUR(?:E|ING|ED ON)(?: DATE)?"
        r"|(?:PACKED|PACKAGED|BAKED|ROASTED|LAID|FROZEN|BOTTLED)(?: ON|(?=\W+$))|PACK(?:ING)? DATE"
        "|PKD|P(?=:)|HERGESTELLT AM|(?:EMBALLE|FABRIQUE) LE|生产日期|製造"
    ),
    DateLabel.LOT: r"(?:LOT(?:E|TO)?|BATCH)(?: NO)?(?=\W*$)|L(?=[.:]?$)",
    DateLabel.PROMOTION: "(?:OFFER|PROMOTION|PROMO) ENDS|CLOSING DATE|CLOSES|ENTER BY",
}
LABEL_GROUPS = "|".join(f"(?P<{label.name}>{text})" for label, text in LABEL_WORDINGS.items())
LABEL_PATTERN = re.compile(rf"(?<![A-Z])(?:{LABEL_GROUPS})(?![A-Z])".replace(" ", " ?"))


def find_date_labels(text: str) -> list[DateLabel]:
    return [DateLabel[str(match.lastgroup)] for match in LABEL_PATTERN.finditer(fold_text(text))]
