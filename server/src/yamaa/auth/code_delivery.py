import logging

from yamaa.adapters import Adapters
from yamaa.adapters.senders import DeliveryError
from yamaa.auth.errors import CodeDeliveryFailedError
from yamaa.models.users import Language
from yamaa.users.contacts import Contact, ContactChannel

logger = logging.getLogger(__name__)

SUBJECT_BY_LANGUAGE = {Language.EN: "Your Yamaa code", Language.AR: "رمزك في يمعة"}
# One Arabic SMS holds 70 characters.
TEXT_BY_LANGUAGE = {
    Language.EN: "Your Yamaa code is {code}. It is valid for 10 minutes. Do not share it.",
    Language.AR: "رمزك في يمعة: {code}\nصالح لمدة 10 دقائق. لا تشاركه مع أحد.",
}


async def deliver_code(adapters: Adapters, contact: Contact, code: str, language: Language) -> None:
    text = TEXT_BY_LANGUAGE[language].format(code=code)
    try:
        if contact.channel is ContactChannel.PHONE:
            await adapters.sms_sender.send_sms(contact.destination, text)
        else:
            subject = SUBJECT_BY_LANGUAGE[language]
            await adapters.email_sender.send_email(contact.destination, subject, text)
    except DeliveryError as error:
        logger.error("Code delivery by %s failed: %s", contact.channel, error)
        raise CodeDeliveryFailedError(f"code could not be sent by {contact.channel}") from error
