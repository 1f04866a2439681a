import json
import math

import pytest

from ai.prices import suggest_prices
from ai.results import ListingFacts
from ai.taxonomy import Category, Condition
from evaluation.prices import main


@pytest.fixture
def run_command(tmp_path, monkeypatch):
    def run_with_rows(*rows):
        path = tmp_path / "prices.csv"
        path.write_text("\n".join(["brand,category,condition,price", *rows]))
        monkeypatch.setattr("sys.argv", ["prices", str(path)])
        main()

    return run_with_rows


def test_the_command_prints_the_error_and_the_coverage(run_command, capsys):
    fair = suggest_prices(ListingFacts(Condition.GOOD, category=Category.DRESS), "EUR").fair
    tenfold = 10 * (fair + 1) - 1

    run_command(f",dress,good,{fair}", f",dress,good,{tenfold}")

    expected = {"rmsle": math.log(10) / math.sqrt(2), "interval_coverage": 0.5, "row_count": 2}
    assert json.loads(capsys.readouterr().out) == pytest.approx(expected, abs=1e-4)


def test_an_unknown_category_is_named_in_the_error(run_command, capsys):
    with pytest.raises(SystemExit):
        run_command("Zara,gown,good,10")

    assert "'gown' is not a valid Category" in capsys.readouterr().err
