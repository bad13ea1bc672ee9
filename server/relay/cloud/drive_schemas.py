"""The parts of Google API responses that the relay reads."""

from pydantic import AliasPath, AwareDatetime, Field

from relay.api_model import ApiModel


class TokenInfo(ApiModel):
    aud: str
    scope: str = ""


class About(ApiModel):
    permission_id: str = Field(min_length=1, validation_alias=AliasPath("user", "permissionId"))


class CreatedFile(ApiModel):
    id: str


class ListedFile(ApiModel):
    id: str
    name: str
    size: int = 0  # Absent for a directory.
    created_time: AwareDatetime


class FileList(ApiModel):
    files: list[ListedFile]
    incomplete_search: bool = False
    next_page_token: str | None = None


class ErrorBody(ApiModel):
    reason: str | None = Field(None, validation_alias=AliasPath("error", "errors", 0, "reason"))
