import io

from PIL import Image


def encode_image(image_format="JPEG", size=(30, 20), mode="RGB", color="teal", **options):
    output = io.BytesIO()
    Image.new(mode, size, color).save(output, image_format, **options)
    return output.getvalue()


async def post_image(client, content):
    return await client.post("/staff/images", files={"file": ("photo.jpg", content, "image/jpeg")})
