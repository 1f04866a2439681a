"""Pages for developers. They are open to anyone who reaches the development server."""

from django.conf import settings
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.shortcuts import render

from dev.inbox import list_messages
from dev.sample_photos import SAMPLE_PHOTO_DIRECTORY


def show_inbox(request: HttpRequest) -> HttpResponse:
    context = {"emails": list_messages(request.GET.get("to", "")), "preview_url": settings.PREVIEW_URL}
    return render(request, "dev/inbox.html", context)


def list_inbox(request: HttpRequest) -> JsonResponse:
    return JsonResponse(list_messages(request.GET.get("to", "")), safe=False)


def show_sample_photos(request: HttpRequest) -> HttpResponse:
    file_names = sorted(path.name for path in SAMPLE_PHOTO_DIRECTORY.glob("*.jpg"))
    return render(request, "dev/sample_photos.html", {"file_names": file_names})
