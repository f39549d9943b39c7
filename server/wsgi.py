"""Entry point that gunicorn and the `flask` command load."""

from panto import create_app

app = create_app()
