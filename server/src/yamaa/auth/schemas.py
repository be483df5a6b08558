from typing import Annotated, Literal

from pydantic import AfterValidator, Field, StringConstraints

from yamaa.core.schemas import ApiModel
from yamaa.core.text import extract_digits
from yamaa.models.users import Language
from yamaa.users.contacts import ContactChannel
from yamaa.users.schemas import NewUserProfile, UserResponse

CODE_LENGTH = 6

Code = Annotated[
    str,
    AfterValidator(extract_digits),
    StringConstraints(min_length=CODE_LENGTH, max_length=CODE_LENGTH),
]


class ContactInput(ApiModel):
    channel: ContactChannel
    destination: str = Field(max_length=320, description="A phone number or e-mail, as typed.")


class CodeRequest(ContactInput):
    language: Language


class CodeResponse(ApiModel):
    destination: str = Field(description="The normalised phone number or e-mail.")
    resend_after_seconds: int


class VerificationRequest(ContactInput):
    code: Code


class SignedInResponse(ApiModel):
    status: Literal["signed_in"] = "signed_in"
    token: str
    user: UserResponse


class SignUpRequiredResponse(ApiModel):
    status: Literal["sign_up_required"] = "sign_up_required"
    sign_up_token: str


class SignUpRequest(ApiModel):
    sign_up_token: str = Field(max_length=2000)
    profile: NewUserProfile


class PushTokenRegistration(ApiModel):
    push_token: str = Field(
        pattern=r"^[A-Za-z0-9_:.-]{16,255}$", description="A random id of the app's installation."
    )
