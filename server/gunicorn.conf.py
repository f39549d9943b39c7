"""gunicorn reads this file from its working directory. Command-line options override it."""

wsgi_app = "wsgi:app"
workers = 2
# Compression, password hashing and database waits release the GIL.
threads = 4
# The socket has one path per user, which instances on one host would share.
control_socket_disable = True
