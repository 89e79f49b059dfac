from typing import Literal

TeamRole = Literal["owner", "editor", "viewer"]
