import asyncio

# Long enough for a loaded machine. Only a failing test waits this long.
TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.05


async def iterate_attempts(description):
    """Yield once per poll interval, and fail with description after TIMEOUT_SECONDS."""
    loop = asyncio.get_running_loop()
    deadline = loop.time() + TIMEOUT_SECONDS
    while loop.time() < deadline:
        yield
        await asyncio.sleep(POLL_INTERVAL_SECONDS)
    raise TimeoutError(f"waited {TIMEOUT_SECONDS} s for {description}")


async def wait_until(description, is_met):
    async for _ in iterate_attempts(description):
        if is_met():
            return
