import gzip
import io

import pytest
from django.core.management import CommandError, call_command

from crispin.catalog.models import Product
from crispin.catalog.services import BATCH_SIZE, import_products
from dev.factories.catalog import build_barcode

pytestmark = pytest.mark.django_db

HEADER = "code\turl\tproduct_name\tquantity\tbrands\n"
EXPECTED_ROW = ("00036000291452", "Baked beans", "Heinz", "415 g")


def build_line(code="036000291452", name="Baked beans"):
    return f"{code}\tignored\t{name}\t415 g\tHeinz, Kraft Heinz\n"


def list_products():
    return list(Product.objects.values_list("barcode", "name", "brand", "size"))


@pytest.fixture
def run_import(tmp_path):
    def run_command(content, file_name="products.csv"):
        path = tmp_path / file_name
        path.write_bytes(content.encode() if isinstance(content, str) else content)
        call_command("import_products", path)

    return run_command


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(HEADER + build_line(), id="plain"),
        pytest.param("\ufeff" + HEADER + build_line(), id="byte order mark"),
        pytest.param((HEADER + build_line()).replace("\n", "\r\n"), id="CRLF"),
        pytest.param(f"\n{HEADER}\n{build_line()}\t\t\t\t\n", id="blank rows"),
        pytest.param(HEADER + build_line().rstrip(), id="no final line break"),
    ],
)
def test_a_row_becomes_a_product(run_import, content):
    run_import(content)

    assert list_products() == [EXPECTED_ROW]


def test_a_compressed_export_is_read(run_import):
    run_import(gzip.compress((HEADER + build_line()).encode()), "products.csv.gz")

    assert list_products() == [EXPECTED_ROW]


def test_a_repeated_import_updates_the_product(run_import):
    run_import(HEADER + build_line(name="Beans"))
    run_import(HEADER + build_line())

    assert list_products() == [EXPECTED_ROW]


def test_the_last_row_of_a_barcode_wins(run_import):
    run_import(HEADER + build_line("0036000291452", "Beans") + build_line())

    assert list_products() == [EXPECTED_ROW]


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ('"Big 12 inch pizza', '"Big 12 inch pizza'),
        ("Mac &amp; cheese", "Mac & cheese"),
        ("Fruit&nothing else", "Fruit&nothing else"),
        (" Baked\x00 \rbeans ", "Baked beans"),
        ("é" * 200_000, "é" * 60),
    ],
    ids=["quotation mark", "HTML entity", "ampersand", "control characters", "too long"],
)
def test_a_name_is_cleaned(run_import, name, expected):
    run_import(HEADER + build_line(name=name))

    assert Product.objects.get().name == expected


def test_skipped_rows_are_counted_by_reason(run_import, capsys):
    lines = [
        build_line(code="036000291453"),
        build_line(code="3.6E+10"),
        build_line(name=" "),
        build_line(name="Stray\ttab"),
        build_line(name="Crème"),
        build_line(),
    ]

    run_import((HEADER + "".join(lines)).encode("latin-1"))

    assert capsys.readouterr().out.splitlines() == [
        "Imported rows: 1",
        "Skipped rows: 5",
        "  code is not a valid 8, 12, 13 or 14-digit barcode: 2",
        "  product_name is empty: 1",
        "  field count differs from the header: 1",
        "  text is not valid UTF-8: 1",
    ]


def test_progress_is_shown(run_import, capsys):
    run_import(HEADER + build_line())

    assert "100%" in capsys.readouterr().err


def test_a_batch_is_saved_before_the_next_is_read():
    lines = [build_line(build_barcode(index)) for index in range(BATCH_SIZE + 1)]
    content = HEADER + "".join(lines)
    file = io.StringIO(content)
    states = []

    import_products(
        file=file, report_progress=lambda: states.append((Product.objects.count(), file.tell()))
    )

    assert states == [(BATCH_SIZE, len(content) - len(lines[-1])), (BATCH_SIZE + 1, len(content))]


@pytest.mark.parametrize(
    ("content", "file_name", "expected"),
    [
        ("", "products.csv", "lacks the columns"),
        (HEADER.replace("\t", ","), "products.csv", "tab-separated"),
        (HEADER, "products.csv", "no valid product row"),
        ((HEADER + build_line()).replace("\n", "\tend\r"), "products.csv", "LF or CRLF"),
        (HEADER, "products.csv.gz", "not a complete gzip file"),
        (gzip.compress(HEADER.encode())[:-9], "products.csv.gz", "not a complete gzip file"),
    ],
    ids=["empty", "comma-separated", "header only", "CR", "not compressed", "truncated"],
)
def test_an_unusable_file_is_refused_with_the_cause(run_import, content, file_name, expected):
    with pytest.raises(CommandError, match=expected):
        run_import(content, file_name)


def test_a_missing_file_is_refused(tmp_path):
    with pytest.raises(CommandError, match="No such file"):
        call_command("import_products", tmp_path / "missing.csv")
