"""The account routes as the app calls them."""

from io import BytesIO

from PIL import Image

from tests.support.clients import PASSWORD

EMAIL = "rider@example.com"
NEW_PASSWORD = "staple gun sidecar"


def request_confirmation(rider, email=None, password=PASSWORD):
    body = {"email": email, "currentPassword": password} if email else {}
    return rider.post("/account/email/code", json=body)


def confirm_email(rider, code):
    return rider.post("/account/email/confirm", json={"code": code})


def confirm_address(rider, smtp_server, email=None):
    request_confirmation(rider, email).raise_for_status()
    confirm_email(rider, smtp_server.get_last_code()).raise_for_status()
    smtp_server.clear()


def change_password(rider, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return rider.post("/account/password", json=body)


def request_reset(client, identifier=EMAIL, **fields):
    return client.post("/auth/password-reset", json={"identifier": identifier} | fields)


def reset_password(client, code, identifier=EMAIL, **fields):
    body = {"identifier": identifier, "code": code, "newPassword": NEW_PASSWORD} | fields
    return client.post("/auth/password-reset/confirm", json=body)


def encode_image(image=None, image_format="JPEG", **options):
    output = BytesIO()
    (image or Image.new("RGB", (800, 600), "red")).save(output, image_format, **options)
    return output.getvalue()


def upload_avatar(rider, content=None, **fields):
    file = ("photo.jpg", encode_image() if content is None else content, "image/jpeg")
    return rider.post("/avatar", files={"file": file}, data=fields)


def list_avatar_urls(settings):
    return {f"/avatars/{path.name}" for path in settings.upload_directory.glob("*")}
