from typing import Annotated

from fastapi import Depends, Request

from dev.fakes import Fakes


async def get_fakes(request: Request) -> Fakes:
    fakes: Fakes = request.app.state.fakes
    return fakes


AppFakes = Annotated[Fakes, Depends(get_fakes)]
