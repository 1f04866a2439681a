from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from api.errors import ApiError, ErrorCode
from api.views import AuthenticatedView
from listings.choices import PhotoVariant
from listings.models import Photo
from listings.serializers.photos import PhotoQuerySerializer, PhotoSerializer, PhotoUploadSerializer
from listings.services.deletion import delete_photo
from listings.services.image_storage import get_thumbnail_key, read_file
from listings.services.ownership import get_owned_object
from listings.services.uploads import Upload, store_photo

# A variant's content never changes once it exists.
CACHE_HEADERS = {"Cache-Control": "private, max-age=31536000, immutable", "Vary": "Authorization"}


class PhotoFileView(AuthenticatedView):
    def get_photo(self, photo_id: UUID) -> Photo:
        return get_owned_object(Photo, self.user, photo_id)

    @extend_schema(parameters=[PhotoQuerySerializer], responses={(200, "image/jpeg"): OpenApiTypes.BINARY})
    def get(self, request: Request, id: UUID) -> HttpResponse:
        variant = PhotoQuerySerializer.parse_data(request.query_params)["variant"]
        photo = self.get_photo(id)
        is_studio = variant in (PhotoVariant.STUDIO, PhotoVariant.STUDIO_THUMBNAIL)
        is_thumbnail = variant in (PhotoVariant.THUMBNAIL, PhotoVariant.STUDIO_THUMBNAIL)
        key = photo.studio_key if is_studio else photo.storage_key
        if key is None:
            raise ApiError(ErrorCode.NOT_FOUND, f"Photo {id} has no {variant} variant.")
        jpeg = read_file(get_thumbnail_key(key) if is_thumbnail else key)
        return HttpResponse(jpeg, content_type="image/jpeg", headers={**CACHE_HEADERS, "Content-Length": len(jpeg)})


class PhotoView(PhotoFileView):
    parser_classes = [MultiPartParser]
    rate_limit_scopes = {"PUT": "photo_upload"}

    @extend_schema(request=PhotoUploadSerializer, responses=PhotoSerializer)
    def put(self, request: Request, id: UUID) -> Response:
        """Upload a JPEG, PNG, WebP or HEIC file, or return the photo if it exists."""
        photo = store_photo(self.user, id, Upload(**PhotoUploadSerializer.parse_data(request.data)))
        return Response(PhotoSerializer.serialize_object(photo))

    @extend_schema(responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        delete_photo(self.user, id)
        return Response(status=204)
