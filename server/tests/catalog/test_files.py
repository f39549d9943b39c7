import pytest

from panto.catalog import storage

FILE_NAME = storage.build_file_name(b"model", "glb")


@pytest.fixture(autouse=True)
def store_model(app):
    with app.app_context():
        storage.store_file(FILE_NAME, b"model")


def test_file_is_served_with_its_media_type(client, headers):
    response = client.get(f"/files/{FILE_NAME}", headers=headers, buffered=True)

    assert (response.data, response.mimetype) == (b"model", "model/gltf-binary")


def test_file_is_cached_as_private_and_immutable(client, headers):
    response = client.get(f"/files/{FILE_NAME}", headers=headers, buffered=True)

    assert response.headers["Cache-Control"] == "private, max-age=31536000, immutable"


@pytest.mark.parametrize("name", [f"{'0' * 64}.glb", "notes.txt", "..%2Fassets%2Fnotes.txt", "%00"])
def test_name_that_is_not_a_stored_file_gets_404(client, headers, asset_directory, name):
    (asset_directory / "notes.txt").write_text("private")

    response = client.get(f"/files/{name}", headers=headers)

    assert (response.status_code, response.headers["Cache-Control"]) == (404, "no-store")
