"""Runs the server's programs as child processes."""

import os
import subprocess
import sys
from collections.abc import Mapping
from pathlib import Path
from typing import Any

SERVER_DIRECTORY = Path(__file__).parent.parent


def start_module(
    arguments: list[str], environment: Mapping[str, str], **options: Any
) -> subprocess.Popen[bytes]:
    """Start `python -m` with `arguments` in the server's directory."""
    return subprocess.Popen(
        [sys.executable, "-m", *arguments],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, **environment},
        **options,
    )
