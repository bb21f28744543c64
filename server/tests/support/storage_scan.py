"""The whole content of PostgreSQL and of the tests' Redis keys, as text."""

import redis
import sqlalchemy as sa

from cedo.core.database import db
from cedo.core.settings import get_settings

READ_COMMANDS_BY_TYPE = {
    b"string": ["GET"],
    b"hash": ["HGETALL"],
    b"set": ["SMEMBERS"],
    b"list": ["LRANGE", 0, -1],
    b"zset": ["ZRANGE", 0, -1],
}


def list_table_names():
    """Ask the database, so that a table without a model is included."""
    return sa.inspect(db.session.connection()).get_table_names()


def dump_tables():
    return {
        name: sorted(db.session.scalars(sa.text(f'SELECT row::text FROM "{name}" AS row')))
        for name in list_table_names()
    }


def dump_redis():
    settings = get_settings()
    values_by_key = {}
    with redis.Redis.from_url(settings.redis_url) as client:
        for key in client.scan_iter(f"{settings.redis_key_prefix}:*", count=1000):
            command, *arguments = READ_COMMANDS_BY_TYPE[client.type(key)]
            values_by_key[key] = client.execute_command(command, key, *arguments)
    return values_by_key


def find_values(values, content):
    """Return those `values` that occur in the text of `content`."""
    text = str(content)
    return [value for value in values if value in text]
