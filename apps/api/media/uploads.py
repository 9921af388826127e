"""Turns an uploaded photo into the files of the media store, a few photos at a time."""

from concurrent.futures import ThreadPoolExecutor

from django.db import connection

from media.images import ImageFiles, decode_upload, encode_image_files

# Decoding takes hundreds of megabytes for the largest photo, and the allocator keeps memory for
# each thread that has used it. Requests therefore share these threads instead of using their own.
DECODER_POOL = ThreadPoolExecutor(max_workers=2, thread_name_prefix="decoder")


def convert_upload(content: bytes) -> ImageFiles:
    """Return the files to store for `content`, or raise the error of `decode_upload`."""
    if not connection.in_atomic_block:
        # Returns the connection to the pool, so a queue of photos cannot starve other requests.
        connection.close()
    return DECODER_POOL.submit(lambda: encode_image_files(decode_upload(content))).result()
