"""The e-mail that carries a sign-in code."""

from django.core.mail import EmailMessage

from core.languages import Language

SUBJECTS: dict[Language, str] = {
    "en": "{code} is your Mizizi code",
    "fr": "{code} est votre code Mizizi",
    "sw": "{code} ni msimbo wako wa Mizizi",
    "pt": "{code} é o seu código Mizizi",
}

BODIES: dict[Language, str] = {
    "en": (
        "Type this code in Mizizi to sign in:\n\n{code}\n\n"
        "It works once, for 10 minutes. Do not share it with anyone.\n"
        "If you did not ask for it, you can ignore this message.\n"
    ),
    "fr": (
        "Saisissez ce code dans Mizizi pour vous connecter :\n\n{code}\n\n"
        "Il sert une seule fois, pendant 10 minutes. Ne le donnez à personne.\n"
        "Si vous ne l’avez pas demandé, ignorez ce message.\n"
    ),
    "sw": (
        "Andika msimbo huu kwenye Mizizi ili kuingia:\n\n{code}\n\n"
        "Unatumika mara moja tu, ndani ya dakika 10. Usimpe mtu yeyote.\n"
        "Ikiwa hukuuomba, puuza ujumbe huu.\n"
    ),
    "pt": (
        "Escreva este código no Mizizi para entrar:\n\n{code}\n\n"
        "Serve uma só vez, durante 10 minutos. Não o partilhe com ninguém.\n"
        "Se não o pediu, ignore esta mensagem.\n"
    ),
}


def build_sign_in_email(*, email: str, code: str, language: Language) -> EmailMessage:
    return EmailMessage(
        subject=SUBJECTS[language].format(code=code),
        body=BODIES[language].format(code=code),
        to=[email],
    )
