import secrets

# Omits 0, 1, I, L and O, which are easy to confuse in print.
UNAMBIGUOUS_CHARACTERS = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


def generate_readable_code(length: int) -> str:
    return "".join(secrets.choice(UNAMBIGUOUS_CHARACTERS) for _ in range(length))
