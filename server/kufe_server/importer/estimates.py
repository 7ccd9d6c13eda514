"""Rules for the facts that neither the source nor the curator states."""

from kufe_server.models.run import AscentType, Difficulty

MIN_MEDIUM_GRADIENT_PERCENT = 10
MIN_HARD_GRADIENT_PERCENT = 13

WALKING_SPEED_M_PER_H = 4_000
CLIMBING_RATE_M_PER_H = 400
LIFT_BOARDING_MIN = 15
LIFT_CLIMBING_RATE_M_PER_H = 3_600
RIDING_SPEED_M_PER_H = 15_000
DURATION_STEP_MIN = 5


def derive_difficulty(average_gradient_percent: float) -> Difficulty:
    if average_gradient_percent >= MIN_HARD_GRADIENT_PERCENT:
        return "hard"
    if average_gradient_percent >= MIN_MEDIUM_GRADIENT_PERCENT:
        return "medium"
    return "easy"


def derive_ascent_type(source_ascent_type: AscentType | None, has_lift: bool) -> AscentType:
    if not has_lift:
        return source_ascent_type or "foot"
    return "both" if source_ascent_type in {"foot", "both"} else "lift"


def estimate_duration_min(ascent_type: AscentType, length_m: float, climb_m: float) -> int:
    """Estimate the way up plus the ride. Where both ways up exist, the walk counts."""
    if ascent_type == "lift":
        ascent_min = LIFT_BOARDING_MIN + climb_m / LIFT_CLIMBING_RATE_M_PER_H * 60
    else:
        # The Alpine clubs' rule: the longer of both times plus half of the shorter.
        times_h = (length_m / WALKING_SPEED_M_PER_H, climb_m / CLIMBING_RATE_M_PER_H)
        ascent_min = (max(times_h) + min(times_h) / 2) * 60
    total_min = ascent_min + length_m / RIDING_SPEED_M_PER_H * 60
    return max(1, round(total_min / DURATION_STEP_MIN)) * DURATION_STEP_MIN
