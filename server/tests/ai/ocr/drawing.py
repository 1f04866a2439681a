from PIL import Image, ImageDraw


def draw_label(rows, font_size=48):
    """Return a 1200x1600 photo of a white label whose first row is centred on (600, 700)."""
    image = Image.new("RGB", (1200, 1600), "slategray")
    draw = ImageDraw.Draw(image)
    row_pitch = 1.5 * font_size
    draw.rectangle((600 - 5 * font_size, 700 - row_pitch, 600 + 5 * font_size, 700 + len(rows) * row_pitch), "white")
    for index, text in enumerate(rows):
        draw.text((600, 700 + index * row_pitch), text, "black", font_size=font_size, anchor="mm")
    return image
