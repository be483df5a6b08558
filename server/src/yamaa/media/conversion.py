"""Conversion of an uploaded image to upright sRGB JPEGs without metadata."""

import io
from contextlib import suppress

from PIL import Image, ImageCms, ImageOps

from yamaa.media.errors import ImageTooLargeError, ImageUnsupportedError
from yamaa.media.files import ImageSize

# Pillow's JPEG reader also opens MPO, the multi-picture JPEG of many phone cameras.
ACCEPTED_FORMATS = ("JPEG", "PNG")
MAX_PIXEL_COUNT = 50_000_000
# Largest first: each size is scaled from the previous one.
MAX_SIDE_PIXELS = {ImageSize.FULL: 1600, ImageSize.CARD: 900}
JPEG_QUALITY = 85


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
    # reducing_gap=1 decodes a JPEG at the smallest scale that covers the target size.
    image.thumbnail((max_side_pixels, max_side_pixels), Image.Resampling.LANCZOS, reducing_gap=1)
    ImageOps.exif_transpose(image, in_place=True)
    return image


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
        image.thumbnail((max_side_pixels, max_side_pixels))
        image.save(output, "JPEG", quality=JPEG_QUALITY)
        jpegs_by_size[size] = output.getvalue()
    return jpegs_by_size
