import hashlib

CONTENT_HASH_LENGTH = 24


def compute_content_hash(content: bytes) -> str:
    """Return the hexadecimal hash that serves as version, image key and entity tag."""
    return hashlib.sha256(content).hexdigest()[:CONTENT_HASH_LENGTH]
