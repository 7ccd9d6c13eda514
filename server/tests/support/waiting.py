import time

POLL_INTERVAL_S = 0.02


def wait_until(is_satisfied, timeout_s=180):
    deadline = time.monotonic() + timeout_s
    while not is_satisfied():
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition was still false after {timeout_s} s.")
        time.sleep(POLL_INTERVAL_S)
