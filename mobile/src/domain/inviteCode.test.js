import { translate } from "@/constants/i18n";

import { parseInviteCode } from "./inviteCode";

test.each(["K7QM-42XD", "k7qm42xd", " k7qm 42xd\n", "K7QM – 42XD", "Ｋ７ＱＭ４２ＸＤ"])(
  "%j is read as the code",
  (text) => {
    expect(parseInviteCode(text)).toBe("K7QM42XD");
  },
);

test("the code is found in a pasted invitation", () => {
  const invitation = translate("household.invite.shareMessage", { code: "K7QM-42XD" });

  expect(parseInviteCode(invitation)).toBe("K7QM42XD");
});

test.each(["", "K7QM", "K7QM-42XD9"])("%j has the wrong length", (text) => {
  expect(parseInviteCode(text)).toBeNull();
});
