"""The picture of a shared activity. The default covers match those that the app draws."""

from pathlib import Path

from yamaa.media.files import MEDIA_PATH, ImageSize, get_image_filename
from yamaa.models.catalog import Activity, Category, Sport

COVERS_PATH = "/share/covers"
COVERS_DIRECTORY = Path(__file__).with_name("default_covers")

COVER_BY_SPORT: dict[Sport | None, str] = {
    Sport.BASKETBALL: "basketball",
    Sport.BOXING: "boxing",
    Sport.CYCLING: "cycling",
    Sport.FITNESS: "fitness",
    Sport.FOOTBALL: "football",
    Sport.KAYAKING: "kayaking",
    Sport.PADEL: "padel",
    Sport.SWIMMING: "swimming",
    Sport.TENNIS: "padel",
    Sport.VOLLEYBALL: "volleyball",
    Sport.YOGA: "yoga",
}
COVER_BY_CATEGORY = {
    Category.SPORTS: "fitness",
    Category.ART: "painting",
    Category.TRIPS: "dhow-trip",
    Category.SOCIAL: "coffee-gathering",
    Category.CLASSES: "yoga",
    Category.TOURNAMENT: "trophy",
}


def get_cover_path(activity: Activity) -> str:
    if activity.images:
        return f"{MEDIA_PATH}/{get_image_filename(activity.images[0], ImageSize.CARD)}"
    name = COVER_BY_SPORT.get(activity.sport, COVER_BY_CATEGORY[activity.category])
    return f"{COVERS_PATH}/{name}.jpg"
