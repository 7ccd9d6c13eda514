import pytest

from kufe_server.importer.estimates import derive_difficulty, estimate_duration_min


@pytest.mark.parametrize(
    ("gradient_percent", "expected"),
    [(9.9, "easy"), (10, "medium"), (12.9, "medium"), (13, "hard")],
)
def test_derives_the_difficulty_from_the_gradient(gradient_percent, expected):
    assert derive_difficulty(gradient_percent) == expected


@pytest.mark.parametrize(
    ("ascent_type", "expected_min"),
    [("foot", 150), ("both", 150), ("lift", 45)],
)
def test_estimates_the_way_up_plus_the_ride(ascent_type, expected_min):
    assert estimate_duration_min(ascent_type, length_m=5000, climb_m=600) == expected_min
