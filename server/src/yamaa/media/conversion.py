"""Conversion of an uploaded image to upright sRGB JPEGs without metadata."""

import io
from contextlib import suppress

from PIL import ExifTags, Image, ImageCms

from yamaa.media.errors import ImageTooLargeError, ImageUnsupportedError
from yamaa.media.files import ImageSize

# Pillow's JPEG reader also opens MPO, the multi-picture JPEG of many phone cameras.
ACCEPTED_FORMATS = ("JPEG", "PNG")
MAX_PIXEL_COUNT = 50_000_000
# Largest first: each size is scaled from the previous one.
MAX_SIDE_PIXELS = {ImageSize.FULL: 1600, ImageSize.CARD: 900}
JPEG_QUALITY = 85
# ImageOps.exif_transpose also rewrites the EXIF data, which fails if any tag is malformed.
TRANSPOSE_METHOD_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


def find_transpose_method(image: Image.Image) -> Image.Transpose | None:
    """Return None if the orientation tag of image is upright, missing or malformed."""
    try:
        return TRANSPOSE_METHOD_BY_ORIENTATION[image.getexif()[ExifTags.Base.Orientation]]
    except Exception:
        # Pillow's EXIF parser raises several unrelated types for malformed data.
        return None


def calculate_scaled_size(image: Image.Image, max_side_pixels: int) -> tuple[int, int]:
    """Unlike Image.thumbnail, keep the short side of a very long image at 1 pixel or more."""
    scale = min(1, max_side_pixels / max(image.size))
    return max(1, round(image.width * scale)), max(1, round(image.height * scale))


def decode_image(content: bytes, max_side_pixels: int) -> Image.Image:
    image: Image.Image = Image.open(io.BytesIO(content), formats=ACCEPTED_FORMATS)
    if image.width * image.height > MAX_PIXEL_COUNT:
        raise Image.DecompressionBombError(f"size is {image.size}")
    if image.mode == "I;16":
        # convert() alone would clip 16-bit values to white.
        image = image.point(lambda value: value / 256).convert("L")
    elif image.mode in ("1", "P") or "transparency" in image.info:
        # Palette indexes and colour keys cannot be interpolated.
        image = image.convert("RGBA")
    scaled_size = calculate_scaled_size(image, max_side_pixels)
    # draft() decodes a JPEG at the smallest scale that covers scaled_size.
    image.draft(None, scaled_size)
    image = image.resize(scaled_size, Image.Resampling.LANCZOS, reducing_gap=1)
    transpose_method = find_transpose_method(image)
    return image if transpose_method is None else image.transpose(transpose_method)


def convert_to_srgb(image: Image.Image) -> Image.Image:
    if icc_profile := image.info.get("icc_profile"):
        # Like image viewers, treat an image with an unusable profile as sRGB.
        with suppress(ImageCms.PyCMSError):
            transform = ImageCms.buildTransform(
                io.BytesIO(icc_profile), ImageCms.createProfile("sRGB"), image.mode, "RGB"
            )
            return transform.apply(image)
    return image.convert("RGB")


def flatten_image(image: Image.Image) -> Image.Image:
    """Return the pixels of image over white, in a new image that has no metadata."""
    alpha = image.getchannel("A") if "A" in image.getbands() else None
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(convert_to_srgb(image), mask=alpha)
    return canvas


def encode_sizes(content: bytes) -> dict[ImageSize, bytes]:
    try:
        image = flatten_image(decode_image(content, MAX_SIDE_PIXELS[ImageSize.FULL]))
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError(f"image exceeds {MAX_PIXEL_COUNT} pixels") from error
    except (OSError, SyntaxError, ValueError) as error:
        raise ImageUnsupportedError("file is not a complete JPEG or PNG image") from error

    jpegs_by_size = {}
    for size, max_side_pixels in MAX_SIDE_PIXELS.items():
        output = io.BytesIO()
        image = image.resize(calculate_scaled_size(image, max_side_pixels))
        image.save(output, "JPEG", quality=JPEG_QUALITY)
        jpegs_by_size[size] = output.getvalue()
    return jpegs_by_size
