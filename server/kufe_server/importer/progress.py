from collections.abc import Callable, Iterator
from contextlib import contextmanager

from rich.console import Console
from rich.progress import BarColumn, MofNCompleteColumn, Progress, TimeElapsedColumn


@contextmanager
def show_progress(description: str, step_count: int) -> Iterator[Callable[[], None]]:
    """Show a progress bar on stderr, and yield the function that advances it by one step."""
    console = Console(stderr=True)
    if not console.is_terminal:
        # A log file or a pipe receives the bar only once it is complete.
        console.print(f"{description}...")
    columns = (f"{description:<18}", BarColumn(), MofNCompleteColumn(), TimeElapsedColumn())
    with Progress(*columns, console=console) as progress:
        task_id = progress.add_task(description, total=step_count)
        yield lambda: progress.advance(task_id)
