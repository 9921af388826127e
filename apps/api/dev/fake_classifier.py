"""A classifier with canned results, which the app labels as a demo."""

from PIL import Image, ImageStat

from scans.identification.types import Candidate, Identification

# How far a colour channel must exceed the others to select a result.
CHANNEL_MARGIN = 8


class FakeClassifier:
    """Gives 0.9 for a mostly green photo, 0.45 for a mostly red one and 0.1 for any other."""

    def identify_photo(self, image: Image.Image) -> Identification:
        red, green, blue = ImageStat.Stat(image.convert("RGB")).mean
        if green > max(red, blue) + CHANNEL_MARGIN:
            return Identification(0.9, [Candidate("Moringa oleifera", 0.9)], is_demo=True)
        if red > max(green, blue) + CHANNEL_MARGIN:
            chinaberry = Candidate("Melia azedarach", 0.25)
            candidates = [
                Candidate("Azadirachta indica", 0.45),
                chinaberry,
                Candidate("Moringa oleifera", 0.1),
            ]
            return Identification(0.45, candidates, [chinaberry], is_demo=True)
        return Identification(0.1, photo_tip="not_plant", is_demo=True)
