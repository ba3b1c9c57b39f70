from pydantic import Field

from sidestand.schemas.base import ApiModel


class Avatar(ApiModel):
    avatar_url: str = Field(description="A path on this API, such as /avatars/<name>.jpg")
