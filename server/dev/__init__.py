"""Development entry of the server, with fakes, demo data and test logins. It is never released."""
