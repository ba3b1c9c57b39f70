import time

# Only a failing test waits this long.
TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.05


def wait_until(get_value, description):
    """Poll `get_value`, and return its first truthy result."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (value := get_value()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"Not within {TIMEOUT_SECONDS} s: {description}")
        time.sleep(POLL_INTERVAL_SECONDS)
    return value
