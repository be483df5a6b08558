"""Paths at which a gateway reaches this server."""

RETURN_PATH = "/payments/return"
WEBHOOK_PATH = "/payments/webhooks/{method}"
