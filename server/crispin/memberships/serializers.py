from rest_framework import serializers

from crispin.common.serializers import CamelCaseSerializer
from crispin.memberships.codes import format_invite_code
from crispin.memberships.models import Invite


class HouseholdMemberSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    display_name = serializers.CharField()
    joined_at = serializers.DateTimeField(source="joined_household_at")


class InviteSerializer(CamelCaseSerializer):
    code = serializers.SerializerMethodField()
    expires_at = serializers.DateTimeField()

    def get_code(self, invite: Invite) -> str:
        return format_invite_code(invite.code)


class HouseholdSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    owner_id = serializers.UUIDField()
    members = HouseholdMemberSerializer(many=True, help_text="In order of joining.")
    max_member_count = serializers.IntegerField()
    invite = InviteSerializer(allow_null=True)


class JoinHouseholdSerializer(CamelCaseSerializer):
    code = serializers.CharField(max_length=40, help_text="In any case, with any separators.")


class DepartureSerializer(CamelCaseSerializer):
    take_own_food = serializers.BooleanField(
        default=False, help_text="Also move the rows that the departing member added."
    )
