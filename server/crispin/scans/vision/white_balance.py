import numpy as np
from PIL import Image

MAX_PALE_SATURATION = 0.45
PALE_BRIGHTNESS_RANGE = (90, 250)
MIN_PALE_SHARE = 0.3


def correct_white_balance(image: Image.Image) -> Image.Image:
    """Remove the colour of a fridge's lamp, if enough pale surface shows what it is."""
    pixels = np.asarray(image.resize((64, 64)), np.float32).reshape(-1, 3)
    brightness = pixels.max(axis=1)
    saturation = 1 - pixels.min(axis=1) / (brightness + 1)
    is_well_exposed = brightness == brightness.clip(*PALE_BRIGHTNESS_RANGE)
    is_pale = is_well_exposed & (saturation < MAX_PALE_SATURATION)
    if is_pale.mean() < MIN_PALE_SHARE:
        return image
    lamp_colour = pixels[is_pale].mean(axis=0)
    gains = lamp_colour.mean() / lamp_colour
    return image.point([min(255, int(value * gain)) for gain in gains for value in range(256)])
