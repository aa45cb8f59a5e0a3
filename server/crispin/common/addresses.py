import ipaddress

from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def get_client_network(request: Request) -> str:
    """Return the subject of a per-IP quota. One IPv6 subscriber can use a whole /64 network."""
    identifier = BaseThrottle().get_ident(request)
    try:
        address = ipaddress.IPv6Address(identifier)
    except ipaddress.AddressValueError:
        return identifier
    network = ipaddress.IPv6Network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)
