"""gunicorn reads this file from its working directory. Command-line options override it."""

wsgi_app = "wsgi:app"
workers = 2
# Compression, password hashing and database waits release the GIL.
threads = 4
