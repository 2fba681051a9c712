import subprocess
from zipfile import ZipFile

from dev.settings import SERVER_DIRECTORY


def test_wheel_holds_whole_package_and_nothing_else(tmp_path):
    expected_names = {
        path.relative_to(SERVER_DIRECTORY).as_posix()
        for path in (SERVER_DIRECTORY / "pulih").rglob("[!.]*")
        if path.is_file() and "__pycache__" not in path.parts
    }

    command = ["poetry", "build", "--quiet", "--format", "wheel", "--output", tmp_path]
    subprocess.run(command, cwd=SERVER_DIRECTORY, check=True)

    with ZipFile(next(tmp_path.glob("*.whl"))) as wheel:
        assert {name for name in wheel.namelist() if ".dist-info/" not in name} == expected_names
