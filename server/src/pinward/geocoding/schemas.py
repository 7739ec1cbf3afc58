"""Response body of POST /geocode/reverse."""

from pydantic import Field

from pinward.schemas import ApiModel


class ReverseGeocodeResponse(ApiModel):
    """Both fields are null when no address or named street is near."""

    address: str | None = Field(examples=["Fabianinkatu 27, Helsinki"])
    street: str | None = Field(examples=["Fabianinkatu"])
