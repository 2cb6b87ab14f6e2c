"""The mail that carries a code."""

import asyncio
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from urllib.parse import unquote

import aiosmtplib
import structlog

from peron.auth.codes import CODE_LIFETIME_MINUTES
from peron.auth.errors import EmailRejectedError, MailUnavailableError
from peron.settings import ApiSettings
from peron.users.models import Language

# Below the app's 10 s request timeout, so that it can report the outage.
SEND_TIMEOUT_SECONDS = 7
# RFC 5321 replies for an unknown or malformed mailbox.
MAILBOX_REJECTION_CODES = {501, 550, 553}

SUBJECTS = {Language.HR: "Vaš kôd za Peron", Language.EN: "Your Peron code"}
BODY_TEMPLATES = {
    Language.HR: (
        "Vaš kôd za Peron je {code}\n\n"
        "Upišite ga u aplikaciju kako biste otvorili račun ili postavili novu lozinku. "
        "Vrijedi {minutes} minuta i može se iskoristiti samo jednom.\n\n"
        "Ako niste zatražili kôd, slobodno zanemarite ovu poruku.\n"
    ),
    Language.EN: (
        "Your Peron code is {code}\n\n"
        "Enter it in the app to create your account or set a new password. "
        "It is valid for {minutes} minutes and works once.\n\n"
        "If you didn't ask for a code, you can ignore this message.\n"
    ),
}

logger = structlog.get_logger()


def build_code_message(sender: str, email: str, code: str, language: Language) -> EmailMessage:
    message = EmailMessage()
    message["From"] = sender
    message["To"] = email
    message["Subject"] = SUBJECTS[language]
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
    message.set_content(BODY_TEMPLATES[language].format(code=code, minutes=CODE_LIFETIME_MINUTES))
    return message


async def send_code_mail(settings: ApiSettings, email: str, code: str, language: Language) -> None:
    url = settings.smtp_url
    sender = settings.mail_from or f"Peron <no-reply@{url.host}>"
    uses_tls = url.scheme == "smtps"
    try:
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            await aiosmtplib.send(
                build_code_message(sender, email, code, language),
                recipients=[email],
                hostname=url.host,
                port=url.port,
                username=url.username and unquote(url.username),
                password=url.password and unquote(url.password),
                use_tls=uses_tls,
                # STARTTLS is required with credentials, and otherwise used when offered.
                start_tls=True if url.password and not uses_tls else None,
            )
    except (aiosmtplib.SMTPException, OSError) as error:
        # The error's text can hold the recipient, so only its type is logged.
        logger.error("mail_not_sent", cause=type(error).__name__)
        if is_mailbox_rejection(error):
            raise EmailRejectedError("the SMTP server rejected the recipient") from None
        raise MailUnavailableError("the SMTP server did not accept the message") from None


def is_mailbox_rejection(error: Exception) -> bool:
    return (
        isinstance(error, aiosmtplib.SMTPRecipientsRefused)
        and error.recipients[0].code in MAILBOX_REJECTION_CODES
    )
