import re
from datetime import date, timedelta
from uuid import uuid4

import pytest

from crispin.accounts.models import Butler
from crispin.alerts.wording import (
    STATUSES_BY_URGENCY,
    DueFood,
    build_body,
    build_headline,
    build_title,
    sort_by_urgency,
)
from crispin.inventory.expiry import get_expiry_status
from tests.cases import load_shared_cases

WEEK = [date(2027, 3, 9) + timedelta(days=index) for index in range(7)]


def build_due_food(food, today):
    date_value = date.fromisoformat(food["dateValue"])
    expiry_status = get_expiry_status(
        date_kind=food["dateKind"], date_value=date_value, today=today, lead_days=2
    )
    return DueFood(uuid4(), food["name"], date_value, expiry_status)


def list_bodies_of_all_butlers(expiry_status):
    foods = [DueFood(uuid4(), "Eggs", WEEK[0], expiry_status)]
    return [build_body(foods, butler_id=butler, today=day) for butler in Butler for day in WEEK]


@pytest.mark.parametrize(
    "case", load_shared_cases("digest-text"), ids=lambda case: case["description"]
)
def test_shared_case(case):
    today = date.fromisoformat(case["today"])
    foods = sort_by_urgency(build_due_food(food, today) for food in case["foods"])

    title = build_title(build_headline(foods))
    body = build_body(foods, butler_id=case["butlerId"], today=today)

    assert {"title": title, "body": body} == case["expected"]


@pytest.mark.parametrize("expiry_status", STATUSES_BY_URGENCY)
def test_no_line_repeats_within_a_week_or_between_butlers(expiry_status):
    assert len(set(list_bodies_of_all_butlers(expiry_status))) == len(Butler) * len(WEEK)


@pytest.mark.parametrize("expiry_status", STATUSES_BY_URGENCY)
def test_every_line_names_the_food_without_a_verb_that_depends_on_its_number(expiry_status):
    for body in list_bodies_of_all_butlers(expiry_status):
        assert re.search(r"eggs(?! (is|are|was|were|has|have|needs?)\b)", body)
