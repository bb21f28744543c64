"""Settings of the production HTTP server. WEB_CONCURRENCY sets the number of processes."""

import gevent

# A debugging aid that keeps the stack of each greenlet's creator: 4 KB for each open socket.
gevent.config.track_greenlet_tree = False

wsgi_app = "cedo.wsgi:app"
# Do not add preload_app: psycopg must be imported after gevent's patching, or it blocks the worker.
worker_class = "gevent"
# Each open socket takes one connection.
worker_connections = 10_000
# Longer than the proxy's idle timeout, so that the proxy never reuses a closing connection.
keepalive = 130
graceful_timeout = 20
control_socket_disable = True
