from cli.batches import list_batch


def test_files_are_listed_as_a_file_manager_lists_them(tmp_path):
    for name in ("IMG_10.jpg", "img_9.HEIC", ".DS_Store", "IMG_100.jpg", "2.png"):
        (tmp_path / name).touch()
    (tmp_path / "edited").mkdir()

    assert [path.name for path in list_batch(tmp_path).paths] == ["2.png", "img_9.HEIC", "IMG_10.jpg", "IMG_100.jpg"]
