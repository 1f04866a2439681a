from pathlib import Path

SAMPLE_DIRECTORY = Path(__file__).parents[3] / "dev" / "sample-photos"


def list_sample_photos(name=""):
    """List the rendered photos whose file name contains `name`."""
    return sorted(path for path in SAMPLE_DIRECTORY.glob("*.jpg") if name in path.name)
