from tests.support.full_account import *  # noqa: F403
