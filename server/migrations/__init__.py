"""Alembic's script directory. It is a package so that the wheel includes it."""
