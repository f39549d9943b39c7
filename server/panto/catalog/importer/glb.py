"""Checks that the tablet can load a GLB model."""

import base64
import json
import struct
from typing import Any

from panto.catalog.importer.errors import InvalidValueError
from panto.catalog.importer.images import decode_image

# Magic, version, file length, then the JSON chunk's length and type.
FILE_HEADER = struct.Struct("<4sIII4s")
CHUNK_HEADER = struct.Struct("<I4s")
# The tablet's JavaScript engine has no WebAssembly, which these decoders need.
UNSUPPORTED_EXTENSIONS = {
    "KHR_draco_mesh_compression": "Draco compression",
    "EXT_meshopt_compression": "Meshopt compression",
    "KHR_meshopt_compression": "Meshopt compression",
    "KHR_texture_basisu": "KTX2 textures",
}
COMPONENT_BYTES = {5120: 1, 5121: 1, 5122: 2, 5123: 2, 5125: 4, 5126: 4}
COMPONENT_COUNTS = {"SCALAR": 1, "VEC2": 2, "VEC3": 3, "VEC4": 4, "MAT2": 4, "MAT3": 9, "MAT4": 16}

Document = dict[str, Any]


def check_model(content: bytes) -> None:
    try:
        document, binary_chunk = split_chunks(content)
        check_extensions(document)
        buffer_views = read_buffer_views(document, binary_chunk)
        check_accessors(document, buffer_views)
        check_images(document, buffer_views)
        check_meshes(document)
        check_nodes(document)
    except InvalidValueError:
        raise
    except (
        struct.error,
        ValueError,
        LookupError,
        TypeError,
        AttributeError,
        RecursionError,
    ) as error:
        raise InvalidValueError(f"is a corrupt GLB file ({error})") from error


def split_chunks(content: bytes) -> tuple[Document, memoryview]:
    if not content.startswith(b"glTF"):
        raise InvalidValueError("is not a GLB (binary glTF) file")
    _, version, file_length, json_length, chunk_type = FILE_HEADER.unpack_from(content)
    if version != 2:
        raise InvalidValueError(f"is glTF version {version}; the tablet loads version 2")
    if file_length != len(content) or chunk_type != b"JSON":
        raise ValueError(f"its header declares {file_length} bytes, and it has {len(content)}")
    json_end = FILE_HEADER.size + json_length
    document = json.loads(content[FILE_HEADER.size : json_end])
    if not document["asset"]["version"].startswith("2."):
        raise ValueError("asset.version is not 2")
    return document, memoryview(content)[json_end + CHUNK_HEADER.size :]


def check_extensions(document: Document) -> None:
    for extension in document.get("extensionsUsed", []) + document.get("extensionsRequired", []):
        if extension in UNSUPPORTED_EXTENSIONS:
            raise InvalidValueError(
                f"uses {UNSUPPORTED_EXTENSIONS[extension]} ({extension}), "
                "which the tablet cannot load; export it uncompressed"
            )


def get_item(document: Document, array_name: str, index: int) -> Any:
    if not 0 <= index < len(document.get(array_name, [])):
        raise ValueError(f"{array_name}[{index}] does not exist")
    return document[array_name][index]


def decode_data_uri(uri: str) -> memoryview:
    if not uri.startswith("data:"):
        raise InvalidValueError(f"refers to the external file {uri[:80]!r}; embed it in the GLB")
    return memoryview(base64.b64decode(uri.partition(",")[2]))


def read_buffer_views(document: Document, binary_chunk: memoryview) -> list[memoryview]:
    buffers = [
        decode_data_uri(buffer["uri"]) if "uri" in buffer else binary_chunk
        for buffer in document.get("buffers", [])
    ]
    buffer_views = []
    for index, view in enumerate(document.get("bufferViews", [])):
        start = view.get("byteOffset", 0)
        buffer_views.append(buffers[view["buffer"]][start : start + view["byteLength"]])
        if len(buffer_views[index]) != view["byteLength"]:
            raise ValueError(f"bufferViews[{index}] exceeds its buffer")
    return buffer_views


def check_accessors(document: Document, buffer_views: list[memoryview]) -> None:
    for index, accessor in enumerate(document.get("accessors", [])):
        if "bufferView" not in accessor:
            continue
        view = get_item(document, "bufferViews", accessor["bufferView"])
        item_bytes = COMPONENT_BYTES[accessor["componentType"]] * COMPONENT_COUNTS[accessor["type"]]
        stride = view.get("byteStride", item_bytes)
        end = accessor.get("byteOffset", 0) + stride * (accessor["count"] - 1) + item_bytes
        if end > len(buffer_views[accessor["bufferView"]]):
            raise ValueError(f"accessors[{index}] exceeds its buffer view")


def check_images(document: Document, buffer_views: list[memoryview]) -> None:
    for index, image in enumerate(document.get("images", [])):
        content = (
            decode_data_uri(image["uri"]) if "uri" in image else buffer_views[image["bufferView"]]
        )
        try:
            decode_image(bytes(content), formats=("JPEG", "PNG"))
        except InvalidValueError as error:
            raise InvalidValueError(f"has a texture, images[{index}], that {error}") from error


def check_meshes(document: Document) -> None:
    for mesh in document.get("meshes", []):
        for primitive in mesh["primitives"]:
            for accessor_index in primitive["attributes"].values():
                get_item(document, "accessors", accessor_index)
            if "indices" in primitive:
                get_item(document, "accessors", primitive["indices"])
            if "material" in primitive:
                get_item(document, "materials", primitive["material"])


def check_nodes(document: Document) -> None:
    """Check that the default scene is a tree and draws something."""
    pending_indexes = list(get_item(document, "scenes", document.get("scene", 0)).get("nodes", []))
    visited_indexes = set()
    has_geometry = False
    while pending_indexes:
        index = pending_indexes.pop()
        if index in visited_indexes:
            raise ValueError(f"nodes[{index}] has more than one parent")
        visited_indexes.add(index)
        node = get_item(document, "nodes", index)
        pending_indexes += node.get("children", [])
        if "mesh" in node:
            primitives = get_item(document, "meshes", node["mesh"])["primitives"]
            has_geometry |= any("POSITION" in primitive["attributes"] for primitive in primitives)
    if not has_geometry:
        raise InvalidValueError("has no mesh in its scene")
