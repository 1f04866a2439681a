from django.db import models


class BatchStatus(models.TextChoices):
    UPLOADING = "uploading"
    GROUPING = "grouping"
    GROUPED = "grouped"
    GENERATING = "generating"
    DONE = "done"
    FAILED = "failed"


class ItemStatus(models.TextChoices):
    DRAFT_LOCAL = "draftLocal"
    GENERATING = "generating"
    READY = "ready"
    FAILED = "failed"
    PUSHING = "pushing"
    PUSHED = "pushed"
    PUSH_FAILED = "pushFailed"


class GenerationError(models.TextChoices):
    TIMEOUT = "timeout"
    FAILURE = "failure"


class AnalysisStatus(models.TextChoices):
    PENDING = "pending"
    DONE = "done"
    FAILED = "failed"


class LabelField(models.TextChoices):
    BRAND = "brand"
    SIZE = "size"
    MATERIAL = "material"


class StudioStatus(models.TextChoices):
    NONE = "none"
    PENDING = "pending"
    READY = "ready"
    SKIPPED = "skipped"


class StudioSkipReason(models.TextChoices):
    """The AI's reasons, and FAILURE for an analysis or a rendering that did not complete."""

    NO_GARMENT = "noGarment"
    NOT_WHOLE_VIEW = "notWholeView"
    SHAPE_GUARD = "shapeGuard"
    COLOUR_GUARD = "colourGuard"
    FAILURE = "failure"


class PhotoVariant(models.TextChoices):
    ORIGINAL = "original"
    THUMBNAIL = "thumbnail"
    STUDIO = "studio"
    STUDIO_THUMBNAIL = "studioThumbnail"


class PushOwner(models.TextChoices):
    APP = "app"
    EXTENSION = "extension"


class PushOutcome(models.TextChoices):
    PUSHED = "pushed"
    FAILED = "failed"
    CANCELLED = "cancelled"


class JobKind(models.TextChoices):
    ANALYSIS = "analysis"
    GROUPING = "grouping"
    GENERATION = "generation"
