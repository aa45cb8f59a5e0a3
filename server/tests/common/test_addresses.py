import pytest
from rest_framework.test import APIRequestFactory

from crispin.common.addresses import get_client_network


@pytest.mark.parametrize(
    ("address", "expected_network"),
    [
        ("192.0.2.7", "192.0.2.7"),
        ("::ffff:192.0.2.7", "192.0.2.7"),
        ("2001:db8:0:1:2:3:4:5", "2001:db8:0:1::/64"),
    ],
)
def test_quota_subject_is_the_network_of_one_subscriber(address, expected_network):
    request = APIRequestFactory().get("/", REMOTE_ADDR=address)

    assert get_client_network(request) == expected_network
