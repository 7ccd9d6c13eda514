from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path


class RegionError(Exception):
    """A fault in a region's manifest or data files. The message is written for the curator."""


class RunFieldError(Exception):
    """A fault in one field of a run. `locate_run_errors` adds the file and the run."""

    def __init__(self, field: str, problem: str) -> None:
        super().__init__(f"field {field}: {problem}")


@contextmanager
def locate_run_errors(path: Path, run_label: str) -> Iterator[None]:
    try:
        yield
    except RunFieldError as error:
        raise RegionError(f"{path}: run {run_label}, {error}") from error
